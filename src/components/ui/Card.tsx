import {View, type ViewProps} from 'react-native';

import {
  type Tone,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from 'src/theme';

type CardProps = ViewProps & {
  /** `plain` is for pastel screens. */
  variant?: 'outlined' | 'filled' | 'plain';
  /** Takes precedence over `variant`. */
  tone?: Tone;
};

const Card = ({variant = 'outlined', tone, style, ...viewProps}: CardProps) => {
  const styles = useStyles();
  const {tones} = useTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        tone ? {backgroundColor: tones[tone].background} : styles[variant],
        style,
      ]}
    />
  );
};

export default Card;

const useStyles = createThemedStyles(({colors}) => ({
  card: {padding: spacing.lg, borderRadius: radii.card},
  outlined: {
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  filled: {backgroundColor: colors.surface},
  plain: {backgroundColor: colors.background},
}));
