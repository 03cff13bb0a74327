import type {ReactNode} from 'react';
import {type AccessibilityProps, StyleSheet, View} from 'react-native';

import Touchable from 'src/components/buttons/Touchable';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

import Text from './Text';

type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
};

const ListRow = ({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps) => {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="subjectStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});
