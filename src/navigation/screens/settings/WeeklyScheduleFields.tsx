import {StyleSheet, View} from 'react-native';

import WeekdayPicker from 'src/components/input/WeekdayPicker';
import IconTile from 'src/components/ui/IconTile';
import ListRow from 'src/components/ui/ListRow';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import type {WeeklySchedule} from 'src/helpers/releaseSchedule';
import {INTRAY_ICONS, spacing} from 'src/theme';

import type {FieldsProps} from './SettingsForm';

const WeeklyScheduleFields = ({
  values,
  onChange,
}: FieldsProps<WeeklySchedule>) => {
  const {TimePicker} = useDeviceServices();

  return (
    <View style={styles.fields}>
      <ListRow
        leading={<IconTile icon={INTRAY_ICONS.weekly} tone="weekly" />}
        title="Weekly"
        subtitle="Once a week"
        trailing={
          <TimePicker
            label="Weekly release time"
            value={values.weeklyReleaseTime}
            onChange={weeklyReleaseTime => onChange({weeklyReleaseTime})}
          />
        }
      />
      <WeekdayPicker
        value={values.weeklyReleaseDay}
        onChange={weeklyReleaseDay => onChange({weeklyReleaseDay})}
      />
    </View>
  );
};

export default WeeklyScheduleFields;

const styles = StyleSheet.create({
  fields: {gap: spacing.xs, paddingBottom: spacing.sm},
});
