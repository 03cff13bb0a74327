import {useSettings} from 'src/hooks/account/useSettings';
import {usePushPermission} from 'src/hooks/push/usePushPermission';

/** Notifications are on only if both the setting and the system allow them. */
export const useNotificationSwitch = () => {
  const {settings, updateSettings} = useSettings();
  const {permission, enablePermission} = usePushPermission();
  const isPermitted = permission === 'granted';

  const setEnabled = async (pushEnabled: boolean) => {
    void updateSettings({pushEnabled});
    if (pushEnabled && !isPermitted) {
      await enablePermission();
    }
  };

  return {isEnabled: settings.pushEnabled && isPermitted, setEnabled};
};
