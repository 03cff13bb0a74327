import {NavigationContext} from '@react-navigation/native';
import {
  type PropsWithChildren,
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';

import type {ToastOptions} from 'src/components/indicators/Toast';
import ToastHost from 'src/components/indicators/ToastHost';

import {useRequiredContext} from './useRequiredContext';

type ToastControls = {
  /** Replaces the current toast. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
};

type BottomInset = {height: number};

/** Returns a function that unregisters the inset. */
type RegisterInset = (inset: BottomInset) => () => void;

const ToastControlsContext = createContext<ToastControls | null>(null);
const ToastInsetContext = createContext<RegisterInset | null>(null);

export const useToast = (): ToastControls =>
  useRequiredContext(ToastControlsContext, 'ToastProvider');

/** Keeps toasts `height` points above the bottom edge while the calling screen is focused. */
export const useToastInset = (height: number): void => {
  const registerInset = useContext(ToastInsetContext);
  // useIsFocused throws outside a navigator, where the recovery screen renders.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    let unregisterInset: (() => void) | undefined;
    const updateInset = (isFocused: boolean) => {
      unregisterInset?.();
      unregisterInset = isFocused ? registerInset?.({height}) : undefined;
    };
    const removeFocusListener = navigation?.addListener('focus', () =>
      updateInset(true),
    );
    const removeBlurListener = navigation?.addListener('blur', () =>
      updateInset(false),
    );
    updateInset(navigation?.isFocused() ?? true);

    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      updateInset(false);
    };
  }, [height, navigation, registerInset]);
};

const ToastProvider = ({children}: PropsWithChildren) => {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [insets, setInsets] = useState<BottomInset[]>([]);

  const controls = useMemo<ToastControls>(
    () => ({showToast: setToast, hideToast: () => setToast(null)}),
    [],
  );

  const registerInset = useCallback<RegisterInset>(inset => {
    setInsets(current => [...current, inset]);
    return () => setInsets(current => current.filter(other => other !== inset));
  }, []);

  return (
    <ToastControlsContext value={controls}>
      <ToastInsetContext value={registerInset}>{children}</ToastInsetContext>
      {/* Always mounted, because it ignores a keyboard that is already open. */}
      <KeyboardAvoidingView
        behavior="padding"
        testID="toast-overlay"
        style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && (
          <ToastHost
            toast={toast}
            bottomInset={Math.max(0, ...insets.map(inset => inset.height))}
            onHide={controls.hideToast}
          />
        )}
      </KeyboardAvoidingView>
    </ToastControlsContext>
  );
};

export default ToastProvider;

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end', pointerEvents: 'box-none'},
});
