import Banner from 'src/components/ui/Banner';
import {useSettings} from 'src/hooks/account/useSettings';
import {usePushPermission} from 'src/hooks/push/usePushPermission';

/** Hidden when the user has turned notifications off in Stillpost's own settings. */
const PushPermissionBanner = () => {
  const {settings} = useSettings();
  const {permission, enablePermission} = usePushPermission();
  if (!settings.pushEnabled || !permission || permission === 'granted')
    return null;

  return (
    <Banner
      icon="notifications-off"
      title="Notifications are off"
      description="Urgent mail can’t reach you."
      action={{label: 'Turn on', onPress: enablePermission}}
    />
  );
};

export default PushPermissionBanner;
