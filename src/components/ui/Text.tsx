import {mapValues} from 'es-toolkit';
import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import {MD3LightTheme} from 'react-native-paper';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  createThemedStyles,
  typography,
} from 'src/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  children: ReactNode;
};

// Paper's Text would add a component and its theme hooks to each of a row's six texts.
const Text = ({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...textProps
}: TextProps) => {
  const colorStyles = useColorStyles();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color],
        centered && styles.centered,
        style,
      ]}
    />
  );
};

export default Text;

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createThemedStyles(({colors}) =>
  mapValues(colors, color => ({color})),
);

const styles = StyleSheet.create({
  text: {...MD3LightTheme.fonts.default, textAlign: 'left'},
  centered: {textAlign: 'center'},
});
