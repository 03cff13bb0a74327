import {StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';

import {useTheme} from 'src/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
};

const ProgressBar = ({progress, label}: ProgressBarProps) => {
  const {colors} = useTheme();

  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        color={colors.accent}
        style={styles.bar}
      />
    </View>
  );
};

export default ProgressBar;

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: 3},
});
