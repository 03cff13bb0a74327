import NetInfo from '@react-native-community/netinfo';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {appActivityChanged, connectionChanged} from 'src/redux/connectionSlice';
import {useAppDispatch} from 'src/redux/hooks';

// NetInfo would poll a third-party URL; our own requests already test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Mirrors NetInfo and AppState in the store. */
export const useConnectionMonitor = () => {
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      NetInfo.addEventListener(({isConnected}) =>
        dispatch(connectionChanged(isConnected !== false)),
      ),
    [dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      dispatch(appActivityChanged(status !== 'background')),
    );
    dispatch(appActivityChanged(AppState.currentState !== 'background'));
    return () => subscription.remove();
  }, [dispatch]);
};
