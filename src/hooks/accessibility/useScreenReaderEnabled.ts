import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Whether a screen reader was running when the calling component mounted. */
export const useScreenReaderEnabled = (): boolean => {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  }, []);

  return isEnabled;
};
