import {type StyleProp, StyleSheet, type TextStyle} from 'react-native';

import {type Tone, spacing, useTheme} from 'src/theme';

import Text from './Text';

type TagProps = {
  label: string;
  tone: Tone;
  style?: StyleProp<TextStyle>;
};

const Tag = ({label, tone, style}: TagProps) => {
  const {foreground, background} = useTheme().tones[tone];

  return (
    <Text
      variant="captionStrong"
      numberOfLines={1}
      style={[
        styles.tag,
        {color: foreground, backgroundColor: background},
        style,
      ]}>
      {label}
    </Text>
  );
};

export default Tag;

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 8,
  },
});
