import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import Touchable from 'src/components/buttons/Touchable';
import Spinner from 'src/components/indicators/Spinner';
import {type IconName, spacing} from 'src/theme';

import Icon from './Icon';
import Text from './Text';

type SettingsRowProps = {
  icon: IconName;
  label: string;
  value?: string;
  destructive?: boolean;
  busy?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

const SettingsRow = ({
  icon,
  label,
  value,
  destructive = false,
  busy = false,
  trailing,
  onPress,
}: SettingsRowProps) => {
  const color = destructive ? 'error' : 'text';

  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.text}>
        <Text color={color}>{label}</Text>
        {value ? (
          <Text variant="subject" color="textSecondary">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      feedback="highlight"
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.row}>
      {content}
      {busy ? (
        <Spinner />
      ) : (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
    </Touchable>
  );
};

export default SettingsRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
