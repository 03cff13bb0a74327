import {View} from 'react-native';

import {createThemedStyles, spacing} from 'src/theme';

type StepIndicatorProps = {
  stepIndex: number;
  stepCount: number;
};

const StepIndicator = ({stepIndex, stepCount}: StepIndicatorProps) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.steps}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.step, index <= stepIndex && styles.activeStep]}
        />
      ))}
    </View>
  );
};

export default StepIndicator;

const useStyles = createThemedStyles(({colors}) => ({
  steps: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  step: {width: 36, height: 4, borderRadius: 2, backgroundColor: colors.text},
  activeStep: {backgroundColor: colors.accent},
}));
