import type {ReactNode} from 'react';
import {type TextProps as NativeTextProps, StyleSheet} from 'react-native';
import {Text as PaperText} from 'react-native-paper';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useTheme,
} from 'src/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  children: ReactNode;
};

const Text = ({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...textProps
}: TextProps) => {
  const {colors} = useTheme();

  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        centered && styles.centered,
        style,
      ]}
    />
  );
};

export default Text;

const styles = StyleSheet.create({
  // Paper forces the layout's direction, which truncates right-to-left text at its start.
  text: {writingDirection: 'auto'},
  centered: {textAlign: 'center'},
});
