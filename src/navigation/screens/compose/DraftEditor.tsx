import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Button from 'src/components/buttons/Button';
import IconButton from 'src/components/buttons/IconButton';
import Screen from 'src/components/ui/Screen';
import StackHeader from 'src/components/ui/StackHeader';
import type {DraftContent} from 'src/helpers/drafts';
import {useDraftEditor} from 'src/hooks/compose/useDraftEditor';

import DraftForm from './DraftForm';
import DraftNotice from './DraftNotice';
import OriginalPreview from './OriginalPreview';

const TITLES = {
  new: 'New email',
  reply: 'Reply',
  replyAll: 'Reply all',
  forward: 'Forward',
};

type DraftEditorProps = {initialDraft: DraftContent};

const DraftEditor = ({initialDraft}: DraftEditorProps) => {
  const navigation = useNavigation();
  const editor = useDraftEditor(initialDraft);
  const {content, savedDraft} = editor;
  const status = savedDraft?.status ?? 'editing';
  const isEditable = status === 'editing' || status === 'failed';

  const header = (
    <StackHeader
      title={TITLES[content.original?.mode ?? 'new']}
      backVariant="close"
      onBack={() => navigation.goBack()}>
      <IconButton
        icon="trash-outline"
        size={22}
        color="textSecondary"
        label="Discard draft"
        onPress={editor.confirmDiscard}
      />
      {isEditable && (
        <Button
          small
          label="Send"
          style={styles.action}
          onPress={editor.submitDraft}
        />
      )}
      {status === 'queued' && (
        <Button
          small
          variant="secondary"
          label="Edit"
          style={styles.action}
          onPress={editor.resumeEditing}
        />
      )}
    </StackHeader>
  );

  return (
    <Screen scrollable padded header={header}>
      {savedDraft && (
        <DraftNotice
          draft={savedDraft}
          onRetry={editor.submitDraft}
          onResend={editor.confirmResend}
        />
      )}
      <DraftForm
        content={content}
        errors={editor.fieldErrors}
        isEditable={isEditable}
        onChange={editor.updateFields}
      />
      {content.original && <OriginalPreview original={content.original} />}
    </Screen>
  );
};

export default DraftEditor;

const styles = StyleSheet.create({
  action: {marginEnd: 10},
});
