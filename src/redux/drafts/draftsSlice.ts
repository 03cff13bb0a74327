import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {getErrorCode, getFieldErrors} from 'src/apis/apiErrors';
import {
  type DraftContent,
  type DraftFieldErrors,
  isDraftEmpty,
} from 'src/helpers/drafts';
import {sendFailed, sendSucceeded} from 'src/redux/mail/queueSlice';

/** `unconfirmed`: Gmail may have sent the message, so it is never retried automatically. */
export type DraftStatus = 'editing' | 'queued' | 'failed' | 'unconfirmed';

type SavedContent = DraftContent & {
  /** Epoch milliseconds. */
  savedAt: number;
};

export type Draft = SavedContent & {
  status: DraftStatus;
  /** Changes only when the user chooses to send a second copy. */
  idempotencyKey: string;
  /** The server's reason for the last failure. */
  errorCode?: string;
  fieldErrors?: DraftFieldErrors;
};

type DraftReference = {draftId: string};

const initialState: Draft[] = [];

const findDraft = (drafts: Draft[], draftId: string) =>
  drafts.find(draft => draft.id === draftId);

const removeDraft = (
  drafts: Draft[],
  {payload}: PayloadAction<DraftReference>,
) => drafts.filter(draft => draft.id !== payload.draftId);

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored: (_drafts, {payload}: PayloadAction<Draft[]>) => payload,
    draftSaved: {
      prepare: (content: DraftContent) => ({
        payload: {...content, savedAt: Date.now()},
      }),
      reducer: (drafts, {payload: content}: PayloadAction<SavedContent>) => {
        const otherDrafts = drafts.filter(draft => draft.id !== content.id);
        const draft: Draft = {
          status: 'editing',
          idempotencyKey: content.id,
          ...findDraft(drafts, content.id),
          ...content,
        };
        return isDraftEmpty(content) ? otherDrafts : [draft, ...otherDrafts];
      },
    },
    draftStatusChanged: (
      drafts,
      {
        payload,
      }: PayloadAction<
        DraftReference & {status: DraftStatus; idempotencyKey?: string}
      >,
    ) => {
      const draft = findDraft(drafts, payload.draftId);
      if (draft) {
        draft.status = payload.status;
        draft.idempotencyKey = payload.idempotencyKey ?? draft.idempotencyKey;
        delete draft.errorCode;
        delete draft.fieldErrors;
      }
    },
    draftDiscarded: removeDraft,
    /** An unconfirmed message was found in SENT. */
    sendConfirmed: removeDraft,
  },
  extraReducers: builder =>
    builder
      // The user may have resumed editing while the request was in flight.
      .addCase(sendSucceeded, (drafts, action) =>
        findDraft(drafts, action.payload.draftId)?.status === 'queued'
          ? removeDraft(drafts, action)
          : drafts,
      )
      .addCase(sendFailed, (drafts, {payload: {draftId, error}}) => {
        const draft = findDraft(drafts, draftId);
        if (draft) {
          draft.errorCode = getErrorCode(error);
          draft.fieldErrors = getFieldErrors(error);
          draft.status =
            draft.errorCode === 'send_unconfirmed' ? 'unconfirmed' : 'failed';
        }
      }),
  selectors: {
    /** Most recently edited first. */
    selectDrafts: drafts => drafts,
    selectDraft: findDraft,
    selectHasUnconfirmedDrafts: drafts =>
      drafts.some(draft => draft.status === 'unconfirmed'),
  },
});

export const {
  draftsRestored,
  draftSaved,
  draftStatusChanged,
  draftDiscarded,
  sendConfirmed,
} = draftsSlice.actions;

export const {selectDrafts, selectDraft, selectHasUnconfirmedDrafts} =
  draftsSlice.selectors;
