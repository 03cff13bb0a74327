import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {spacing} from 'src/theme';

import Text from './Text';

type SectionHeaderProps = {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const SectionHeader = ({title, trailing, style}: SectionHeaderProps) => (
  <View style={[styles.header, style]}>
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}>
      {title}
    </Text>
    {trailing}
  </View>
);

export default SectionHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: {flex: 1},
});
