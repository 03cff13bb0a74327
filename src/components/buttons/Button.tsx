import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import Spinner from 'src/components/indicators/Spinner';
import Icon from 'src/components/ui/Icon';
import Text from 'src/components/ui/Text';
import {
  type ColorName,
  type IconName,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from 'src/theme';

export const BUTTON_HEIGHT = 52;

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'raised'
  | 'danger'
  | 'text'
  | 'accent'
  | 'destructive';

type ButtonProps = {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  small?: boolean;
  /** Replaces the label with a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  onPress: () => void;
};

const VARIANT_COLORS: Record<
  ButtonVariant,
  {foreground: ColorName; background?: ColorName}
> = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'text', background: 'control'},
  raised: {foreground: 'text', background: 'raised'},
  danger: {foreground: 'onPrimary', background: 'error'},
  text: {foreground: 'text'},
  accent: {foreground: 'accent'},
  destructive: {foreground: 'error'},
};

// Paper's Button truncates its label to one line, which fails at large font scales.
const Button = ({
  label,
  variant = 'primary',
  icon,
  small = false,
  busy = false,
  disabled = false,
  style,
  'aria-label': accessibleName = label,
  onPress,
}: ButtonProps) => {
  const {colors} = useTheme();
  const {foreground, background} = VARIANT_COLORS[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      onPress={() => onPress()}
      style={[
        styles.button,
        (small || !background) && styles.small,
        background && {backgroundColor: colors[background]},
        disabled && styles.disabled,
        style,
      ]}>
      <>
        <View style={[styles.content, busy && styles.hidden]}>
          {icon && <Icon name={icon} size={18} color={foreground} />}
          <Text
            variant={small ? 'subject' : 'body'}
            color={foreground}
            centered
            style={styles.label}>
            {label}
          </Text>
        </View>
        {busy && (
          <View aria-hidden style={styles.spinner}>
            <Spinner color={foreground} />
          </View>
        )}
      </>
    </TouchableRipple>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    borderRadius: radii.button,
  },
  small: {minHeight: MIN_TARGET_SIZE, borderRadius: radii.input},
  disabled: {opacity: 0.4},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  hidden: {opacity: 0},
  label: {flexShrink: 1, fontWeight: '500'},
  spinner: {position: 'absolute', alignSelf: 'center'},
});
