import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {useLoadMessageQuery} from 'src/apis/readingApi';
import {
  type DraftContent,
  createNewDraft,
  createResponseDraft,
} from 'src/helpers/drafts';
import type {SignedInStackParamList} from 'src/navigation/types';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {type Draft, selectDrafts} from 'src/redux/drafts/draftsSlice';
import {useAppSelector, useAppStore} from 'src/redux/hooks';
import {selectMessage} from 'src/redux/mail/selectors';

type ComposeParams = SignedInStackParamList['Compose'];

/** Answering a message again resumes its unsent draft. */
const isResumedBy = (
  params: ComposeParams,
  {id, original, status}: Draft,
): boolean => {
  if ('draftId' in params) {
    return id === params.draftId;
  }
  return (
    'messageId' in params &&
    status !== 'queued' &&
    original?.messageId === params.messageId &&
    original.mode === params.mode
  );
};

export const useInitialDraft = (
  params: ComposeParams,
): {draft?: DraftContent; isLoading?: boolean} => {
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const [newDraftId] = useState(() => createUuid());
  const [savedDraft] = useState(() =>
    selectDrafts(store.getState()).find(draft => isResumedBy(params, draft)),
  );
  const messageId = 'messageId' in params ? params.messageId : undefined;
  const {data: detail, isLoading} = useLoadMessageQuery(
    messageId ?? skipToken,
    {refetchOnFocus: false, refetchOnReconnect: false},
  );
  const row = useAppSelector(state =>
    messageId ? selectMessage(state, messageId) : undefined,
  );

  if (savedDraft || 'draftId' in params) {
    return {draft: savedDraft};
  }
  if (params.mode === 'new') {
    return {draft: createNewDraft(newDraftId, params.mailtoUrl)};
  }
  if (isLoading && isOnline) {
    return {isLoading};
  }
  const message = detail ?? row;
  return {
    draft: message && createResponseDraft(newDraftId, params.mode, message),
  };
};
