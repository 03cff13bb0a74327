import Screen from 'src/components/ui/Screen';
import StackHeader from 'src/components/ui/StackHeader';
import {usePresets} from 'src/hooks/rules/usePresets';
import type {SignedInScreenProps} from 'src/navigation/types';

import AcceptPresetsButton from './AcceptPresetsButton';
import PresetOptions from './PresetOptions';

const PresetsScreen = ({navigation}: SignedInScreenProps<'Presets'>) => {
  const choice = usePresets();

  const closeScreen = () => {
    // The user may have left while the selection was being saved.
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen
      scrollable
      padded
      header={<StackHeader title="Preset rules" onBack={closeScreen} />}
      footer={
        choice.presets.length > 0 && (
          <AcceptPresetsButton choice={choice} onAccepted={closeScreen} />
        )
      }>
      <PresetOptions choice={choice} showDescriptions />
    </Screen>
  );
};

export default PresetsScreen;
