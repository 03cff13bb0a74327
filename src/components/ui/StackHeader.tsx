import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from 'src/components/buttons/IconButton';
import {MIN_TARGET_SIZE} from 'src/theme';

import Text from './Text';

const BACK_BUTTONS = {
  back: {icon: 'chevron-back', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
} as const;

type StackHeaderProps = PropsWithChildren<{
  title?: string;
  backVariant?: keyof typeof BACK_BUTTONS;
  onBack: () => void;
}>;

/** The header of a screen above the tabs. `children` are its actions. */
const StackHeader = ({
  title,
  backVariant = 'back',
  onBack,
  children,
}: StackHeaderProps) => (
  <View style={styles.header}>
    <View style={styles.side}>
      <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack} />
    </View>
    {title ? (
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
    ) : null}
    <View style={[styles.side, styles.actions]}>{children}</View>
  </View>
);

export default StackHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 6,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TARGET_SIZE,
  },
  title: {flexShrink: 1},
  actions: {justifyContent: 'flex-end'},
});
