import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

const getCurrentDate = () => new Date().toDateString();

const subscribeToDate = (onChange: () => void) => {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

/** Re-renders the caller when the local date changes, and "09:12" becomes "Yesterday". */
export const useCurrentDate = (): string =>
  useSyncExternalStore(subscribeToDate, getCurrentDate);
