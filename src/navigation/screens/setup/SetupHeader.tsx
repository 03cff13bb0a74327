import {StyleSheet, View} from 'react-native';

import IconButton from 'src/components/buttons/IconButton';
import StepIndicator from 'src/components/indicators/StepIndicator';
import {spacing} from 'src/theme';

type SetupHeaderProps = {stepIndex: number; onBack: () => void};

const STEP_COUNT = 2;

const SetupHeader = ({stepIndex, onBack}: SetupHeaderProps) => (
  <View style={styles.header}>
    <View style={styles.backButton}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
    </View>
    <StepIndicator stepIndex={stepIndex} stepCount={STEP_COUNT} />
  </View>
);

export default SetupHeader;

const styles = StyleSheet.create({
  header: {alignItems: 'center', justifyContent: 'center', height: 56},
  backButton: {position: 'absolute', start: spacing.xs},
});
