import {useEffect} from 'react';

import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {selectIsAppActive} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {
  pushPermissionRead,
  selectPushPermission,
} from 'src/redux/push/pushSlice';

/** Reads the permission again on each return to the app, since the system settings can change it. */
export const usePushPermission = () => {
  const dispatch = useAppDispatch();
  const {push} = useDeviceServices();
  const permission = useAppSelector(selectPushPermission);
  const isAppActive = useAppSelector(selectIsAppActive);

  useEffect(() => {
    if (isAppActive) {
      void push
        .getPermission()
        .then(result => dispatch(pushPermissionRead(result)));
    }
  }, [dispatch, isAppActive, push]);

  const requestPermission = async () => {
    const result = await push.requestPermission();
    dispatch(pushPermissionRead(result));
    return result;
  };

  /** Opens the system settings when the system no longer shows its prompt. */
  const enablePermission = async () => {
    await (permission === 'denied'
      ? push.openSystemSettings()
      : requestPermission());
  };

  return {permission, requestPermission, enablePermission};
};
