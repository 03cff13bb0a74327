import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import IconButton from 'src/components/buttons/IconButton';
import IconTile from 'src/components/ui/IconTile';
import ListRow from 'src/components/ui/ListRow';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {
  type DailySchedule,
  suggestExtraReleaseTime,
} from 'src/helpers/releaseSchedule';
import {INTRAY_ICONS, spacing} from 'src/theme';

import type {FieldsProps} from './SettingsForm';

const DailyScheduleFields = ({
  values,
  onChange,
}: FieldsProps<DailySchedule>) => {
  const {TimePicker} = useDeviceServices();
  const extraTimes = values.extraDailyReleaseTimes;
  const suggestedTime = suggestExtraReleaseTime(values);

  const setExtraTimes = (extraDailyReleaseTimes: string[]) =>
    onChange({extraDailyReleaseTimes});
  const replaceExtraTime = (targetIndex: number, newTime: string) =>
    setExtraTimes(
      extraTimes.map((time, index) => (index === targetIndex ? newTime : time)),
    );
  const removeExtraTime = (targetIndex: number) =>
    setExtraTimes(extraTimes.filter((_time, index) => index !== targetIndex));

  return (
    <View>
      <ListRow
        leading={<IconTile icon={INTRAY_ICONS.daily} tone="daily" />}
        title="Daily"
        subtitle="Every day"
        trailing={
          <TimePicker
            label="Daily release time"
            value={values.dailyReleaseTime}
            onChange={dailyReleaseTime => onChange({dailyReleaseTime})}
          />
        }
      />
      {extraTimes.map((time, index) => (
        <ListRow
          key={index}
          leading={
            <IconButton
              icon="remove-circle-outline"
              color="textSecondary"
              label={`Remove extra time ${index + 1}`}
              onPress={() => removeExtraTime(index)}
            />
          }
          title="Also at"
          trailing={
            <TimePicker
              label={`Extra release time ${index + 1}`}
              value={time}
              onChange={newTime => replaceExtraTime(index, newTime)}
            />
          }
        />
      ))}
      {suggestedTime && (
        <Button
          small
          icon="add"
          label="Add another time"
          variant="accent"
          style={styles.addButton}
          onPress={() => setExtraTimes([...extraTimes, suggestedTime])}
        />
      )}
    </View>
  );
};

export default DailyScheduleFields;

const styles = StyleSheet.create({
  addButton: {alignSelf: 'flex-start', marginStart: -spacing.xs},
});
