import {
  type PropsWithChildren,
  createContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {AppState} from 'react-native';

import {useDeviceServices} from './DeviceServicesContext';
import {useRequiredContext} from './useRequiredContext';

type Clock = {currentDate: string; uses24HourClock: boolean};

const CHECK_INTERVAL_MS = 60_000;

const ClockContext = createContext<Clock | null>(null);

/** Re-renders the caller when the 12/24-hour setting changes, or the local date does and "09:12" becomes "Yesterday". */
export const useClock = (): Clock =>
  useRequiredContext(ClockContext, 'ClockProvider');

const getCurrentDate = () => new Date().toDateString();

const subscribeToClock = (onChange: () => void) => {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

/** Shares one timer, and one synchronous native call, among all rows. */
const ClockProvider = ({children}: PropsWithChildren) => {
  const {locale} = useDeviceServices();
  const currentDate = useSyncExternalStore(subscribeToClock, getCurrentDate);
  const uses24HourClock = useSyncExternalStore(
    subscribeToClock,
    locale.uses24HourClock,
  );
  const clock = useMemo(
    () => ({currentDate, uses24HourClock}),
    [currentDate, uses24HourClock],
  );

  return <ClockContext value={clock}>{children}</ClockContext>;
};

export default ClockProvider;
