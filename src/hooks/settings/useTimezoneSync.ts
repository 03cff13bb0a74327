import {useEffect} from 'react';

import {saveSettings} from 'src/apis/accountApi';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {selectSavedSettings} from 'src/redux/accountSlice';
import {selectIsActiveAndOnline} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';

/** Saves the device's timezone whenever the app is active in a different one. */
export const useTimezoneSync = () => {
  const dispatch = useAppDispatch();
  const {locale} = useDeviceServices();
  const isActiveAndOnline = useAppSelector(selectIsActiveAndOnline);
  const savedTimezone = useAppSelector(
    state => selectSavedSettings(state)?.timezone,
  );

  useEffect(() => {
    const timezone = locale.getTimezone();
    if (isActiveAndOnline && timezone !== savedTimezone) {
      void dispatch(saveSettings({timezone}));
    }
  }, [dispatch, isActiveAndOnline, locale, savedTimezone]);
};
