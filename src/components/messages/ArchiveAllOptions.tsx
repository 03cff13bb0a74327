import {StyleSheet, View} from 'react-native';

import type {ReleasedReference} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import {formatCount, formatNumber} from 'src/helpers/counts';
import {spacing} from 'src/theme';

type ArchiveAllOptionsProps = {
  messages: ReleasedReference[];
  onArchive: (messages: ReleasedReference[]) => void;
  onCancel: () => void;
};

const ArchiveAllOptions = ({
  messages,
  onArchive,
  onCancel,
}: ArchiveAllOptionsProps) => {
  const latestMessages = messages.filter(
    message => message.section === 'released',
  );
  const hasBothSections =
    latestMessages.length > 0 && latestMessages.length < messages.length;

  return (
    <View style={styles.options}>
      <Button
        label={`Archive ${formatCount(messages.length, 'email')}`}
        disabled={messages.length === 0}
        onPress={() => onArchive(messages)}
      />
      {hasBothSections && (
        <Button
          label={`Only the latest release (${formatNumber(latestMessages.length)})`}
          variant="secondary"
          onPress={() => onArchive(latestMessages)}
        />
      )}
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </View>
  );
};

export default ArchiveAllOptions;

const styles = StyleSheet.create({
  options: {gap: spacing.sm, paddingTop: spacing.sm},
});
