import {getErrorCode, getErrorStatus} from 'src/apis/apiErrors';
import {type Message, generatedApi} from 'src/apis/generatedApi';
import {UNTRACKED} from 'src/apis/requests';
import {buildSendRequest} from 'src/helpers/drafts';
import {selectDraft} from 'src/redux/drafts/draftsSlice';
import type {AppThunk} from 'src/redux/store';

import {selectConfirmedMessages} from './cacheSlice';
import {
  type PendingAction,
  type SendCommand,
  type UpdateCommand,
  predictMessages,
} from './pendingAction';
import {
  actionConfirmed,
  actionDropped,
  attemptRejected,
  selectIsActionPending,
  sendFailed,
  sendSucceeded,
} from './queueSlice';

const MAX_ATTEMPTS = 5;

/** These errors refuse the account, not the action, which is replayed after sign-in. */
const ACCOUNT_ERROR_CODES = ['unauthorized', 'reconnect_required'];

const {endpoints} = generatedApi;

/** A response without an error code comes from a proxy or a captive portal, not the server. */
const isRejection = (error: unknown): boolean => {
  const errorCode = getErrorCode(error);
  return errorCode !== undefined && !ACCOUNT_ERROR_CODES.includes(errorCode);
};

const isClientError = (error: unknown): boolean => {
  const status = getErrorStatus(error) ?? 0;
  return status >= 400 && status < 500 && status !== 429;
};

const requestUpdate =
  (
    payload: UpdateCommand['payload'],
    idempotencyKey: string,
  ): AppThunk<Promise<Message[]>> =>
  async dispatch => {
    const [firstMessage, ...otherMessages] = payload.messages;
    if (firstMessage && otherMessages.length === 0) {
      const {id, version} = firstMessage;
      const args = {
        id,
        updateMessageRequest: {...payload.changes, version},
        'Idempotency-Key': idempotencyKey,
      };
      return [
        await dispatch(
          endpoints.updateMessage.initiate(args, UNTRACKED),
        ).unwrap(),
      ];
    }
    const args = {
      updateMessagesRequest: payload,
      'Idempotency-Key': idempotencyKey,
    };
    const {items} = await dispatch(
      endpoints.updateMessages.initiate(args, UNTRACKED),
    ).unwrap();
    return items;
  };

const requestSend =
  (
    {draftId}: SendCommand['payload'],
    idempotencyKey: string,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    // Drafts and the queue are stored separately. If they disagree after a crash, the draft decides.
    if (draft?.status !== 'queued' || draft.idempotencyKey !== idempotencyKey) {
      return;
    }
    const args = {
      sendRequest: buildSendRequest(draft),
      'Idempotency-Key': idempotencyKey,
    };
    await dispatch(endpoints.sendMessage.initiate(args, UNTRACKED)).unwrap();
    dispatch(sendSucceeded({draftId}));
  };

/** Resolves to the new state of the messages that `action` affects. */
const requestAction =
  (action: PendingAction): AppThunk<Promise<Message[]>> =>
  async (dispatch, getState) => {
    switch (action.kind) {
      case 'send':
        await dispatch(requestSend(action.payload, action.id));
        return [];
      case 'release': {
        const args = {
          intray: action.payload.intray,
          'Idempotency-Key': action.id,
        };
        await dispatch(
          endpoints.releaseIntray.initiate(args, UNTRACKED),
        ).unwrap();
        const confirmedMessages = selectConfirmedMessages(getState());
        return predictMessages(action, id => confirmedMessages[id]);
      }
      default:
        return dispatch(requestUpdate(action.payload, action.id));
    }
  };

const recordRejection =
  (action: PendingAction, error: unknown): AppThunk =>
  dispatch => {
    // An invalid message returns to its draft at once, where the user can correct it.
    const isFinal =
      action.attempts + 1 >= MAX_ATTEMPTS ||
      (action.kind === 'send' && isClientError(error));
    if (!isFinal) {
      dispatch(attemptRejected(action.id));
      return;
    }
    if (action.kind === 'send') {
      dispatch(sendFailed({draftId: action.payload.draftId, error}));
    }
    dispatch(actionDropped(action));
  };

/** Makes one attempt. The action stays in the queue if it needs another. */
export const replayAction =
  (action: PendingAction): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // Signing out or cancelling removes the action while its request is in flight.
    const isPending = () => selectIsActionPending(getState(), action.id);
    try {
      const messages = await dispatch(requestAction(action));
      if (isPending()) {
        dispatch(actionConfirmed({action, messages}));
      }
    } catch (error) {
      if (isPending() && isRejection(error)) {
        dispatch(recordRejection(action, error));
      }
    }
  };
