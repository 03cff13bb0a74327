import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from 'src/theme';

import Text from './Text';

type ScreenHeaderProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
}>;

/** The large header of a tab. `children` are its actions. */
const ScreenHeader = ({title, subtitle, children}: ScreenHeaderProps) => (
  <View style={styles.header}>
    <View style={styles.titles}>
      <Text role="heading" variant="title" numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
    {children}
  </View>
);

export default ScreenHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: 6,
  },
  titles: {flex: 1},
});
