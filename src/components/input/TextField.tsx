import {useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import Text from 'src/components/ui/Text';
import {
  MAX_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
  typography,
  useTheme,
} from 'src/theme';

import FieldError from './FieldError';

type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` as the accessible name without displaying it. */
  hideLabel?: boolean;
  error?: string;
};

const TextField = ({
  label,
  hideLabel = false,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          error ? styles.invalid : undefined,
          style,
        ]}
      />
      <FieldError error={error} />
    </View>
  );
};

export default TextField;

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: 6},
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: colors.error, outlineColor: colors.error},
}));
