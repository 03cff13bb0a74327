import {useNavigation} from '@react-navigation/native';
import {openURL} from 'expo-linking';

import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {useToast} from 'src/contexts/ToastProvider';

export const useMailLinks = () => {
  const navigation = useNavigation();
  const {browser} = useDeviceServices();
  const {showToast} = useToast();

  /** Ignores other schemes, so that mail cannot open a deep link into an app. */
  const openLink = async (url: string) => {
    try {
      if (/^https?:/i.test(url)) {
        await browser.openUrl(url);
      } else if (/^mailto:/i.test(url)) {
        navigation.navigate('Compose', {mode: 'new', mailtoUrl: url});
      } else if (/^tel:/i.test(url)) {
        await openURL(url);
      }
    } catch {
      showToast({message: 'This link couldn’t be opened'});
    }
  };

  return {openLink};
};
