import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import FieldError from 'src/components/input/FieldError';
import Divider from 'src/components/ui/Divider';
import Text from 'src/components/ui/Text';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

type FieldRowProps = PropsWithChildren<{
  label: string;
  error: string | undefined;
  trailing?: ReactNode;
}>;

const FieldRow = ({label, error, trailing, children}: FieldRowProps) => (
  <View>
    <View style={styles.row}>
      <View aria-hidden style={styles.label}>
        <Text variant="subject" color={error ? 'error' : 'textSecondary'}>
          {label}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
    <FieldError error={error} style={styles.error} />
    <Divider />
  </View>
);

export default FieldRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: {justifyContent: 'center', minHeight: MIN_TARGET_SIZE},
  error: {paddingTop: spacing.xs, paddingBottom: spacing.sm},
  content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
