import Toggle from 'src/components/input/Toggle';
import SettingsGroup from 'src/components/ui/SettingsGroup';
import SettingsRow from 'src/components/ui/SettingsRow';
import {useSheet} from 'src/contexts/SheetProvider';
import {getGmailNotificationAdvice} from 'src/helpers/gmailNotificationAdvice';
import {useAccount} from 'src/hooks/account/useAccount';
import {useSettings} from 'src/hooks/account/useSettings';
import {useNotificationSwitch} from 'src/hooks/settings/useNotificationSwitch';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';

import QuietHoursFields from './QuietHoursFields';
import SettingsForm from './SettingsForm';

const NotificationsGroup = () => {
  const account = useAccount();
  const {settings, updateSettings} = useSettings();
  const notificationSwitch = useNotificationSwitch();
  const {openSheet} = useSheet();
  const {formatTimeOfDay} = useTimeFormat();
  const {quietHoursEnabled, quietHoursStart, quietHoursEnd} = settings;

  const editQuietHours = () =>
    openSheet({
      title: 'Quiet hours',
      subtitle:
        'Only sign-in codes notify you. Other Now mail is still listed at once, and one summary follows at the end.',
      content: (
        <SettingsForm
          Fields={QuietHoursFields}
          initialValues={{quietHoursEnabled, quietHoursStart, quietHoursEnd}}
          onSave={updateSettings}
        />
      ),
    });

  return (
    <SettingsGroup
      title="Notifications"
      footnote={getGmailNotificationAdvice(account, settings)}>
      <SettingsRow
        icon="notifications-outline"
        label="Notifications"
        trailing={
          <Toggle
            label="Notifications"
            value={notificationSwitch.isEnabled}
            onValueChange={notificationSwitch.setEnabled}
          />
        }
      />
      <SettingsRow
        icon="eye-off-outline"
        label="Hide sender and subject"
        trailing={
          <Toggle
            label="Hide sender and subject"
            value={settings.hidePushContent}
            onValueChange={hidePushContent => updateSettings({hidePushContent})}
          />
        }
      />
      <SettingsRow
        icon="moon-outline"
        label="Quiet hours"
        value={
          quietHoursEnabled
            ? `${formatTimeOfDay(quietHoursStart)} – ${formatTimeOfDay(quietHoursEnd)}`
            : 'Off'
        }
        onPress={editQuietHours}
      />
    </SettingsGroup>
  );
};

export default NotificationsGroup;
