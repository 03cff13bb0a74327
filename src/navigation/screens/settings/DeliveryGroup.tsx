import SheetOptionRow from 'src/components/sheets/SheetOptionRow';
import SettingsGroup from 'src/components/ui/SettingsGroup';
import SettingsRow from 'src/components/ui/SettingsRow';
import {useSheet} from 'src/contexts/SheetProvider';
import {
  listDailyReleaseTimes,
  normalizeDailySchedule,
} from 'src/helpers/releaseSchedule';
import {formatWeekday} from 'src/helpers/time';
import {useSettings} from 'src/hooks/account/useSettings';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {INTRAYS, INTRAY_ICONS, INTRAY_NAMES} from 'src/theme';

import DailyScheduleFields from './DailyScheduleFields';
import SettingsForm from './SettingsForm';
import WeeklyScheduleFields from './WeeklyScheduleFields';

const INTRAY_DESCRIPTIONS = {
  now: 'Notifies you at once',
  daily: 'Waits for the daily release',
  weekly: 'Waits for the weekly release',
};

const DeliveryGroup = () => {
  const {settings, updateSettings} = useSettings();
  const {openSheet, closeSheet} = useSheet();
  const {formatTimeOfDay} = useTimeFormat();
  const {
    dailyReleaseTime,
    extraDailyReleaseTimes,
    weeklyReleaseDay,
    weeklyReleaseTime,
  } = settings;

  const editDailySchedule = () =>
    openSheet({
      title: 'Daily release',
      subtitle: 'Daily mail arrives together, up to four times a day.',
      content: (
        <SettingsForm
          Fields={DailyScheduleFields}
          initialValues={{dailyReleaseTime, extraDailyReleaseTimes}}
          onSave={schedule => updateSettings(normalizeDailySchedule(schedule))}
        />
      ),
    });

  const editWeeklySchedule = () =>
    openSheet({
      title: 'Weekly release',
      subtitle: 'Weekly mail arrives together, on the day you choose.',
      content: (
        <SettingsForm
          Fields={WeeklyScheduleFields}
          initialValues={{weeklyReleaseDay, weeklyReleaseTime}}
          onSave={updateSettings}
        />
      ),
    });

  const editUnmatchedIntray = () =>
    openSheet({
      title: 'Unmatched mail',
      subtitle: 'Mail that no rule matches goes to',
      content: INTRAYS.map(intray => (
        <SheetOptionRow
          key={intray}
          icon={INTRAY_ICONS[intray]}
          tone={intray}
          title={INTRAY_NAMES[intray]}
          subtitle={INTRAY_DESCRIPTIONS[intray]}
          selected={intray === settings.unmatchedIntray}
          onPress={() => {
            closeSheet();
            void updateSettings({unmatchedIntray: intray});
          }}
        />
      )),
    });

  return (
    <SettingsGroup
      title="Delivery"
      footnote={`Times follow your phone’s timezone: ${settings.timezone.replaceAll('_', ' ')}.`}>
      <SettingsRow
        icon="sunny-outline"
        label="Daily release"
        value={listDailyReleaseTimes(settings).map(formatTimeOfDay).join(', ')}
        onPress={editDailySchedule}
      />
      <SettingsRow
        icon="calendar-clear-outline"
        label="Weekly release"
        value={`${formatWeekday(weeklyReleaseDay, 'short')} ${formatTimeOfDay(weeklyReleaseTime)}`}
        onPress={editWeeklySchedule}
      />
      <SettingsRow
        icon="file-tray-outline"
        label="Unmatched mail"
        value={INTRAY_NAMES[settings.unmatchedIntray]}
        onPress={editUnmatchedIntray}
      />
    </SettingsGroup>
  );
};

export default DeliveryGroup;
