import {useNavigation} from '@react-navigation/native';
import {omitBy, pick} from 'es-toolkit';
import {useState} from 'react';

import {getErrorMessage} from 'src/apis/apiErrors';
import {useDialog} from 'src/contexts/DialogProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {
  type DraftContent,
  type DraftFieldErrors,
  type DraftFields,
  isDraftEmpty,
  validateDraft,
} from 'src/helpers/drafts';
import {commitText} from 'src/helpers/recipients';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {
  cancelSend,
  discardDraft,
  refreshSendStatus,
  sendDraft,
} from 'src/redux/drafts/draftThunks';
import {selectDraft} from 'src/redux/drafts/draftsSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';

import {useDraftAutosave} from './useDraftAutosave';
import {useEditorClosing} from './useEditorClosing';

export const useDraftEditor = (initialDraft: DraftContent) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {requestConfirmation} = useDialog();
  const scheduleSave = useDraftAutosave();
  const isOnline = useAppSelector(selectIsOnline);
  const [content, setContent] = useState<DraftContent>(() =>
    pick(initialDraft, ['id', 'original', 'to', 'cc', 'subject', 'body']),
  );
  const savedDraft = useAppSelector(state => selectDraft(state, content.id));
  const [localErrors, setLocalErrors] = useState<DraftFieldErrors>();
  const fieldErrors = localErrors ?? savedDraft?.fieldErrors ?? {};
  useEditorClosing(content.id, scheduleSave.flush);

  const updateFields = (changes: Partial<DraftFields>) => {
    const nextContent = {...content, ...changes};
    setContent(nextContent);
    setLocalErrors(
      omitBy(fieldErrors, (_error, fieldName) => fieldName in changes),
    );
    // The keyboard commits a pending autocorrection as it closes, which must not recreate a sent draft.
    if (navigation.isFocused()) scheduleSave(nextContent);
    return nextContent;
  };

  const submitDraft = () => {
    const errors = validateDraft(
      updateFields({to: commitText(content.to), cc: commitText(content.cc)}),
    );
    scheduleSave.flush();
    setLocalErrors(errors);
    if (Object.keys(errors).length === 0) {
      showToast({
        message: isOnline ? 'Sending…' : 'Will send when you’re back online',
      });
      dispatch(sendDraft(content.id));
      navigation.goBack();
    }
  };

  const confirmResend = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Send it again?',
      message: 'If the first one went through, it will arrive twice.',
      confirmLabel: 'Send again',
    });
    if (!isConfirmed || !savedDraft) {
      return;
    }
    navigation.goBack();
    showToast({message: 'Sending…'});
    try {
      // This removes the draft if the first copy has arrived in the meantime.
      await dispatch(refreshSendStatus(savedDraft));
      dispatch(sendDraft(content.id));
    } catch (error) {
      showToast({message: getErrorMessage(error)});
    }
  };

  const confirmDiscard = async () => {
    const isConfirmed =
      isDraftEmpty(content) ||
      (await requestConfirmation({
        title: 'Discard this draft?',
        message: 'What you wrote will be deleted from this phone.',
        confirmLabel: 'Discard',
        destructive: true,
      }));
    if (isConfirmed) {
      scheduleSave.cancel();
      dispatch(discardDraft(content.id));
    }
  };

  return {
    content,
    savedDraft,
    fieldErrors,
    updateFields,
    submitDraft,
    confirmResend,
    confirmDiscard,
    resumeEditing: () => savedDraft && dispatch(cancelSend(savedDraft)),
  };
};
