import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {useScreenReaderEnabled} from 'src/hooks/accessibility/useScreenReaderEnabled';
import {spacing} from 'src/theme';

import Toast, {type ToastAction, type ToastOptions} from './Toast';

type ToastHostProps = {
  toast: ToastOptions;
  bottomInset: number;
  onHide: () => void;
};

const MESSAGE_TIMEOUT_MS = 4_000;
const ACTION_TIMEOUT_MS = 8_000;
const SCREEN_READER_ACTION_TIMEOUT_MS = 30_000;

const getTimeoutMs = (
  toast: ToastOptions,
  isScreenReaderEnabled: boolean,
): number => {
  if (!toast.action && !toast.secondaryAction) return MESSAGE_TIMEOUT_MS;
  return isScreenReaderEnabled
    ? SCREEN_READER_ACTION_TIMEOUT_MS
    : ACTION_TIMEOUT_MS;
};

/** Positions, announces and times out the current toast. */
const ToastHost = ({toast, bottomInset, onHide}: ToastHostProps) => {
  const isScreenReaderEnabled = useScreenReaderEnabled();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  useEffect(() => {
    const timer = setTimeout(
      onHide,
      getTimeoutMs(toast, isScreenReaderEnabled),
    );
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled, onHide]);

  // The toast is hidden first because the action may show another one.
  const runAction = (action: ToastAction) => {
    onHide();
    action.onPress();
  };

  return (
    <View style={[styles.container, {marginBottom: bottomInset + spacing.md}]}>
      <Toast key={toast.message} {...toast} onActionPress={runAction} />
    </View>
  );
};

export default ToastHost;

const styles = StyleSheet.create({
  container: {marginHorizontal: spacing.lg},
});
