import {StyleSheet, View} from 'react-native';

import QueryFallback from 'src/components/ui/QueryFallback';
import type {PresetChoice} from 'src/hooks/rules/usePresets';
import {spacing} from 'src/theme';

import PresetRow from './PresetRow';
import PresetSummary from './PresetSummary';
import SenderPicker from './SenderPicker';

type PresetOptionsProps = {choice: PresetChoice; showDescriptions?: boolean};

const PresetOptions = ({
  choice,
  showDescriptions = false,
}: PresetOptionsProps) => {
  const {presetCounts = [], candidateSenders = []} =
    choice.previewQuery.data ?? {};

  if (!choice.presetsQuery.data)
    return (
      <QueryFallback
        errorTitle="The preset rules didn’t load"
        query={choice.presetsQuery}
      />
    );

  return (
    <View style={styles.options}>
      <PresetSummary
        previewQuery={choice.previewQuery}
        isImporting={choice.isImporting}
      />
      <View>
        {choice.presets.map(preset => (
          <PresetRow
            key={preset.key}
            preset={preset}
            selected={choice.presetKeys.includes(preset.key)}
            messageCount={
              presetCounts.find(({key}) => key === preset.key)?.messageCount
            }
            showDescription={showDescriptions}
            onToggle={() => choice.togglePreset(preset.key)}
          />
        ))}
      </View>
      {candidateSenders.length > 0 && (
        <SenderPicker
          senders={candidateSenders}
          selectedAddresses={choice.senderAddresses}
          onToggle={choice.toggleSender}
        />
      )}
    </View>
  );
};

export default PresetOptions;

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
