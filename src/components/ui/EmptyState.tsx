import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import {spacing} from 'src/theme';

import Text from './Text';

type EmptyStateProps = {
  artwork?: ReactNode;
  title: string;
  description?: string;
  action?: {label: string; onPress: () => void; busy?: boolean};
};

const EmptyState = ({artwork, title, description, action}: EmptyStateProps) => (
  <View style={styles.container}>
    {artwork}
    <View style={styles.text}>
      <Text variant="heading" centered>
        {title}
      </Text>
      {description ? (
        <Text variant="subject" color="textSecondary" centered>
          {description}
        </Text>
      ) : null}
    </View>
    {action && <Button {...action} small style={styles.action} />}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: {gap: 6, maxWidth: 280},
  action: {minWidth: 148},
});
