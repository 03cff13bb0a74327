import {v4 as createUuid} from 'uuid';

import {isMissingMessageCode, readingApi} from 'src/apis/readingApi';
import {UNCACHED, runQuery} from 'src/apis/requests';
import {actionCancelled} from 'src/redux/mail/queueSlice';
import {queueSend} from 'src/redux/mail/queueThunks';
import type {AppThunk} from 'src/redux/store';

import {
  type Draft,
  draftDiscarded,
  draftSaved,
  draftStatusChanged,
  selectDraft,
  selectDrafts,
  sendConfirmed,
} from './draftsSlice';

/** The draft's notice tells the user beforehand about a second copy or a missing original. */
export const sendDraft =
  (draftId: string): AppThunk =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) {
      return;
    }
    const isSecondCopy =
      draft.status === 'unconfirmed' ||
      draft.errorCode === 'idempotency_key_reused';
    const idempotencyKey = isSecondCopy ? createUuid() : draft.idempotencyKey;
    if (isMissingMessageCode(draft.errorCode)) {
      dispatch(draftSaved({...draft, original: null}));
    }
    dispatch(draftStatusChanged({draftId, status: 'queued', idempotencyKey}));
    dispatch(queueSend(draftId, idempotencyKey));
  };

export const cancelSend =
  ({id: draftId, idempotencyKey}: Draft): AppThunk =>
  dispatch => {
    dispatch(actionCancelled(idempotencyKey));
    dispatch(draftStatusChanged({draftId, status: 'editing'}));
  };

export const discardDraft =
  (draftId: string): AppThunk =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) {
      dispatch(actionCancelled(draft.idempotencyKey));
    }
    dispatch(draftDiscarded({draftId}));
  };

/** Rejects when the status cannot be read. */
export const refreshSendStatus =
  ({id: draftId, idempotencyKey}: Draft): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {status} = await dispatch(
      runQuery(
        readingApi.endpoints.getSendStatus.initiate({idempotencyKey}, UNCACHED),
      ),
    );
    if (selectDraft(getState(), draftId)?.status !== 'unconfirmed') {
      return;
    }
    if (status === 'sent') {
      dispatch(sendConfirmed({draftId}));
    } else if (status === 'notSent') {
      dispatch(draftStatusChanged({draftId, status: 'failed'}));
    }
  };

export const refreshUnconfirmedSends =
  (): AppThunk<Promise<unknown>> => (dispatch, getState) =>
    Promise.allSettled(
      selectDrafts(getState())
        .filter(draft => draft.status === 'unconfirmed')
        .map(draft => dispatch(refreshSendStatus(draft))),
    );
