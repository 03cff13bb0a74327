import {useEffect} from 'react';

import {accountApi} from 'src/apis/accountApi';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {selectSavedSettings} from 'src/redux/accountSlice';
import {selectIsAppActive, selectIsOnline} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';

/** Saves the device's timezone whenever the app is active in a different one. */
export const useTimezoneSync = () => {
  const dispatch = useAppDispatch();
  const {locale} = useDeviceServices();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isOnline = useAppSelector(selectIsOnline);
  const savedTimezone = useAppSelector(
    state => selectSavedSettings(state)?.timezone,
  );

  useEffect(() => {
    const timezone = locale.getTimezone();
    if (isAppActive && isOnline && timezone !== savedTimezone) {
      void dispatch(
        accountApi.endpoints.updateSettings.initiate(
          {settingsChanges: {timezone}},
          {track: false},
        ),
      );
    }
  }, [dispatch, isAppActive, isOnline, locale, savedTimezone]);
};
