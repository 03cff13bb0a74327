import {View} from 'react-native';

import type {Settings} from 'src/apis/generatedApi';
import Toggle from 'src/components/input/Toggle';
import ListRow from 'src/components/ui/ListRow';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';

import type {FieldsProps} from './SettingsForm';

type QuietHours = Pick<
  Settings,
  'quietHoursEnabled' | 'quietHoursStart' | 'quietHoursEnd'
>;

const QuietHoursFields = ({values, onChange}: FieldsProps<QuietHours>) => {
  const {TimePicker} = useDeviceServices();

  return (
    <View>
      <ListRow
        title="Use quiet hours"
        trailing={
          <Toggle
            label="Use quiet hours"
            value={values.quietHoursEnabled}
            onValueChange={quietHoursEnabled => onChange({quietHoursEnabled})}
          />
        }
      />
      <ListRow
        title="From"
        trailing={
          <TimePicker
            label="Quiet hours start"
            value={values.quietHoursStart}
            onChange={quietHoursStart =>
              onChange({quietHoursStart, quietHoursEnabled: true})
            }
          />
        }
      />
      <ListRow
        title="Until"
        trailing={
          <TimePicker
            label="Quiet hours end"
            value={values.quietHoursEnd}
            onChange={quietHoursEnd =>
              onChange({quietHoursEnd, quietHoursEnabled: true})
            }
          />
        }
      />
    </View>
  );
};

export default QuietHoursFields;
