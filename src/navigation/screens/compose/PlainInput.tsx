import type {ComponentRef, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  createThemedStyles,
  typography,
  useTheme,
} from 'src/theme';

type PlainInputProps = TextInputProps & {
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

/** A text input without a border; the caret shows the focus. */
const PlainInput = ({style, ...inputProps}: PlainInputProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
};

export default PlainInput;

const useStyles = createThemedStyles(({colors}) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
