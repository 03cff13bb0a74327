import {useEffect, useState} from 'react';

import {saveSettings} from 'src/apis/accountApi';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {selectSavedSettings} from 'src/redux/accountSlice';
import {selectIsActiveAndOnline} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';

import {usePushPermission} from './usePushPermission';

/** Null without the permission, and undefined while it is unknown. */
const useDeviceToken = (canFetch: boolean) => {
  const {push} = useDeviceServices();
  const {permission} = usePushPermission();
  const [token, setToken] = useState<string>();

  useEffect(() => push.addTokenListener(setToken), [push]);

  useEffect(() => {
    if (canFetch && permission === 'granted') {
      push.getToken().then(setToken, console.warn);
    }
  }, [canFetch, permission, push]);

  if (permission === undefined) return undefined;
  return permission === 'granted' ? token : null;
};

/** Keeps the server's push token equal to the device's. A failure is retried on the next return to the app. */
export const usePushRegistration = () => {
  const dispatch = useAppDispatch();
  const isActiveAndOnline = useAppSelector(selectIsActiveAndOnline);
  const savedToken = useAppSelector(
    state => selectSavedSettings(state)?.pushToken,
  );
  const pushToken = useDeviceToken(isActiveAndOnline);

  useEffect(() => {
    if (
      isActiveAndOnline &&
      pushToken !== undefined &&
      pushToken !== savedToken
    ) {
      void dispatch(saveSettings({pushToken}));
    }
  }, [dispatch, isActiveAndOnline, pushToken, savedToken]);
};
