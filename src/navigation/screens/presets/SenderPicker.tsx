import {ScrollView, StyleSheet, View} from 'react-native';

import type {CandidateSender} from 'src/apis/generatedApi';
import Chip from 'src/components/input/Chip';
import Text from 'src/components/ui/Text';
import {getSenderName} from 'src/helpers/messages';
import {spacing} from 'src/theme';

type SenderPickerProps = {
  senders: CandidateSender[];
  selectedAddresses: string[];
  onToggle: (address: string) => void;
};

const SenderPicker = ({
  senders,
  selectedAddresses,
  onToggle,
}: SenderPickerProps) => {
  const renderSender = (sender: CandidateSender) => {
    const selected = selectedAddresses.includes(sender.fromAddress);
    const isNameShared = senders.some(
      other => other !== sender && other.fromName === sender.fromName,
    );
    return (
      <Chip
        key={sender.fromAddress}
        role="checkbox"
        icon={selected ? 'checkmark' : 'add'}
        label={isNameShared ? sender.fromAddress : getSenderName(sender)}
        selected={selected}
        onPress={() => onToggle(sender.fromAddress)}
      />
    );
  };

  return (
    <View style={styles.picker}>
      <Text role="heading" variant="subjectStrong">
        Who must always reach you?
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}>
        {senders.map(renderSender)}
      </ScrollView>
    </View>
  );
};

export default SenderPicker;

const styles = StyleSheet.create({
  picker: {gap: 6},
  scrollView: {marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
