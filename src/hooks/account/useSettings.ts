import {useCallback} from 'react';

import {saveSettings} from 'src/apis/accountApi';
import {getErrorMessage} from 'src/apis/apiErrors';
import type {SettingsChanges} from 'src/apis/generatedApi';
import {useToast} from 'src/contexts/ToastProvider';
import {selectSettings} from 'src/redux/accountSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';

/** `updateSettings` shows a change at once, and resolves with whether it was saved. */
export const useSettings = () => {
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const settings = useAppSelector(selectSettings);

  const updateSettings = useCallback(
    async (changes: SettingsChanges) => {
      const {error} = await dispatch(saveSettings(changes));
      if (error) {
        showToast({message: `Not saved. ${getErrorMessage(error)}`});
      }
      return !error;
    },
    [dispatch, showToast],
  );

  if (!settings) {
    throw new Error('useSettings was called before the settings were loaded.');
  }
  return {settings, updateSettings};
};
