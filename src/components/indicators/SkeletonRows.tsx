import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {createThemedStyles, radii, spacing} from 'src/theme';

type SkeletonRowsProps = {
  rowCount?: number;
  lineCount?: 1 | 2 | 3;
};

const LINE_WIDTHS = ['42%', '86%', '64%'] as const;

const SkeletonRows = ({rowCount = 6, lineCount = 3}: SkeletonRowsProps) => {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={pulseStyle}>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.shape, styles.avatar]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.slice(0, lineCount).map(width => (
              <View key={width} style={[styles.shape, styles.line, {width}]} />
            ))}
          </View>
        </View>
      ))}
    </Animated.View>
  );
};

export default SkeletonRows;

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  shape: {borderRadius: radii.round, backgroundColor: colors.pressedOverlay},
  avatar: {width: 44, height: 44},
  lines: {flex: 1, justifyContent: 'center', gap: 10},
  line: {height: 12},
}));
