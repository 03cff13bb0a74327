import {useNavigation} from '@react-navigation/native';
import {isAnyOf} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {useToast} from 'src/contexts/ToastProvider';
import {
  draftDiscarded,
  selectDraft,
  sendConfirmed,
} from 'src/redux/drafts/draftsSlice';
import {useAppStore} from 'src/redux/hooks';
import {sendSucceeded} from 'src/redux/mail/queueSlice';
import {useActionListener} from 'src/redux/useActionListener';

const canRemoveDraft = isAnyOf(sendSucceeded, sendConfirmed, draftDiscarded);

/** Closes the editor when its draft is sent or discarded, and says so when closing keeps the draft. */
export const useEditorClosing = (draftId: string, flushSave: () => void) => {
  const store = useAppStore();
  const navigation = useNavigation();
  const {showToast} = useToast();

  useActionListener(canRemoveDraft, ({payload}) => {
    const isRemoved =
      payload.draftId === draftId && !selectDraft(store.getState(), draftId);
    if (isRemoved && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        flushSave();
        if (selectDraft(store.getState(), draftId)?.status === 'editing') {
          showToast({message: 'Draft saved'});
        }
      }),
    [navigation, store, draftId, flushSave, showToast],
  );
};
