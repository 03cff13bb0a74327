import {StyleSheet, View} from 'react-native';

import {type Tone, spacing, useTheme} from 'src/theme';

import Text from './Text';

type TagProps = {
  label: string;
  tone: Tone;
};

const Tag = ({label, tone}: TagProps) => {
  const {foreground, background} = useTheme().tones[tone];

  return (
    <View style={[styles.tag, {backgroundColor: background}]}>
      <Text
        variant="captionStrong"
        numberOfLines={1}
        style={{color: foreground}}>
        {label}
      </Text>
    </View>
  );
};

export default Tag;

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 8,
  },
});
