import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import Text from 'src/components/ui/Text';
import {formatBadgeCount} from 'src/helpers/counts';
import {useTheme} from 'src/theme';

type CountBadgeProps = {
  count: number;
  variant?: 'accent' | 'neutral';
};

const HEIGHT = 18;
const DIGIT_WIDTH = 6;

/** The enclosing control's label must state the count. */
const CountBadge = ({count, variant = 'accent'}: CountBadgeProps) => {
  const {colors} = useTheme();

  const label = formatBadgeCount(count);
  const width = HEIGHT + DIGIT_WIDTH * (label.length - 1);

  return (
    <View aria-hidden style={{width, height: HEIGHT}}>
      <Svg width={width} height={HEIGHT}>
        <Rect
          width={width}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={variant === 'accent' ? colors.accent : colors.textSecondary}
        />
      </Svg>
      <Text
        color="onPrimary"
        centered
        allowFontScaling={false}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

export default CountBadge;

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: '100%',
    fontSize: 11,
    lineHeight: HEIGHT,
    fontWeight: '600',
  },
});
