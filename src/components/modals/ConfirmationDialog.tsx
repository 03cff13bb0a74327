import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';

import Button from 'src/components/buttons/Button';
import Text from 'src/components/ui/Text';
import {radii, spacing} from 'src/theme';

export type ConfirmationOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type ConfirmationDialogProps = ConfirmationOptions & {
  onResult: (isConfirmed: boolean) => void;
};

const ConfirmationDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onResult,
}: ConfirmationDialogProps) => (
  <Portal>
    <Dialog visible onDismiss={() => onResult(false)} style={styles.dialog}>
      <View role="alertdialog" aria-label={title} style={styles.content}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.text}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="subject" color="textSecondary">
            {message}
          </Text>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => onResult(true)}
        />
        <Button
          label={cancelLabel}
          variant="text"
          onPress={() => onResult(false)}
        />
      </View>
    </Dialog>
  </Portal>
);

export default ConfirmationDialog;

const styles = StyleSheet.create({
  dialog: {maxHeight: '85%', borderRadius: radii.sheet},
  content: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  text: {gap: spacing.sm, paddingBottom: spacing.lg},
});
