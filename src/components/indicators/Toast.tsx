import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import Touchable from 'src/components/buttons/Touchable';
import Text from 'src/components/ui/Text';
import {MIN_TARGET_SIZE, createThemedStyles, radii, spacing} from 'src/theme';

export type ToastAction = {label: string; onPress: () => void};

export type ToastOptions = {
  message: string;
  action?: ToastAction;
  /** Displayed on a line of its own. */
  secondaryAction?: ToastAction;
};

type ToastProps = ToastOptions & {
  onActionPress: (action: ToastAction) => void;
};

const Toast = ({
  message,
  action,
  secondaryAction,
  onActionPress,
}: ToastProps) => {
  const styles = useStyles();

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(160)}
      style={[styles.toast, !action && !secondaryAction && styles.compact]}>
      <View style={styles.firstLine}>
        <Text variant="subject" color="onToast" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => onActionPress(action)}
            style={styles.action}>
            <Text variant="subjectStrong" color="onToast">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {secondaryAction && (
        <Touchable
          onPress={() => onActionPress(secondaryAction)}
          style={[styles.action, styles.secondaryAction]}>
          <Text variant="subjectStrong" color="toastAccent" numberOfLines={2}>
            {secondaryAction.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
};

export default Toast;

const useStyles = createThemedStyles(({colors}) => ({
  toast: {
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 16px -6px ${colors.scrim}`,
  },
  // At full width, a toast without an action looks like a primary button.
  compact: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
  },
  firstLine: {flexDirection: 'row', alignItems: 'center'},
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
  secondaryAction: {marginTop: -10, paddingTop: 10, paddingBottom: 14},
}));
