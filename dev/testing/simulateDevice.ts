import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus, BackHandler} from 'react-native';

const TRANSITION_DURATION_MS = 1000;

/** Replaces NetInfo's events with a switch. */
export const simulateNetwork = () => {
  const listeners = new Set<NetInfoChangeHandler>();
  let isConnected = true;
  const notifyListener = (listener: NetInfoChangeHandler) =>
    listener({isConnected} as NetInfoState);

  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    listeners.add(listener);
    notifyListener(listener);
    return () => listeners.delete(listener);
  });

  return {
    isOnline: () => isConnected,
    setOnline: (isOnline: boolean) => {
      isConnected = isOnline;
      return act(() => [...listeners].forEach(notifyListener));
    },
  };
};

/** Replaces AppState's events with a switch. */
export const simulateAppState = () => {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';

  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });

  return {
    setAppState: (status: AppStateStatus) => {
      AppState.currentState = status;
      return act(() => [...listeners].forEach(listener => listener(status)));
    },
  };
};

/** Replaces BackHandler, which calls its newest listeners first until one returns true. Call before rendering. */
export const simulateBackButton = () => {
  const listeners = new Set<
    Parameters<typeof BackHandler.addEventListener>[1]
  >();

  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });

  return {
    pressBackButton: async () => {
      await act(() =>
        [...listeners]
          .reverse()
          .some(listener =>
            listener({type: 'hardwareBackPress', timeStamp: 0}),
          ),
      );
      await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
    },
  };
};
