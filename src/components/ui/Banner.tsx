import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import Button from 'src/components/buttons/Button';
import Touchable from 'src/components/buttons/Touchable';
import {
  type IconName,
  MIN_TARGET_SIZE,
  type Tone,
  radii,
  spacing,
  useTheme,
} from 'src/theme';

import Icon from './Icon';
import Text from './Text';

type BannerProps = {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Leaves the background untinted, for pastel screens. */
  plain?: boolean;
  action?: {label: string; onPress: () => void; busy?: boolean};
  /** Makes the whole banner a button. Not to be combined with `action`. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

const Banner = ({
  title,
  description,
  icon,
  tone = 'warning',
  plain = false,
  action,
  onPress,
  style,
}: BannerProps) => {
  const {colors, tones} = useTheme();
  const backgroundColor = plain ? colors.background : tones[tone].background;
  const containerStyle = [styles.banner, {backgroundColor}, style];

  const content = (
    <>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <View style={styles.text}>
        <Text
          variant={description ? 'subjectStrong' : 'secondary'}
          style={description ? undefined : styles.compactTitle}>
          {title}
        </Text>
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable
        aria-label={description ? `${title}. ${description}` : title}
        onPress={onPress}
        style={containerStyle}>
        {content}
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    );
  }

  return (
    <View style={containerStyle}>
      {content}
      {action && (
        <Button
          {...action}
          small
          variant={description ? 'raised' : 'text'}
          style={description ? undefined : styles.flushControl}
        />
      )}
    </View>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderRadius: radii.card,
  },
  text: {flex: 1, paddingVertical: spacing.md},
  compactTitle: {fontWeight: '500'},
  flushControl: {marginEnd: -spacing.md},
});
