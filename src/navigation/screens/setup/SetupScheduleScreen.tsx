import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Button from 'src/components/buttons/Button';
import IntrayPicker from 'src/components/input/IntrayPicker';
import Card from 'src/components/ui/Card';
import OnboardingLayout from 'src/components/ui/OnboardingLayout';
import Text from 'src/components/ui/Text';
import type {DeliverySettings} from 'src/helpers/releaseSchedule';
import {useSettings} from 'src/hooks/account/useSettings';
import {useSignOut} from 'src/hooks/auth/useSignOut';
import type {SetupScreenProps} from 'src/navigation/types';
import {spacing} from 'src/theme';

import DailyScheduleFields from '../settings/DailyScheduleFields';
import WeeklyScheduleFields from '../settings/WeeklyScheduleFields';
import SetupHeader from './SetupHeader';

const UNMATCHED_INTRAY_LABEL = 'Mail that no rule matches goes to';

const SetupScheduleScreen = ({
  navigation,
}: SetupScreenProps<'SetupSchedule'>) => {
  const {settings} = useSettings();
  const {confirmSignOut} = useSignOut();
  const [values, setValues] = useState<DeliverySettings>(settings);
  const applyChanges = (changes: Partial<DeliverySettings>) =>
    setValues(current => ({...current, ...changes}));

  return (
    <OnboardingLayout
      background="periwinkle"
      header={<SetupHeader stepIndex={0} onBack={confirmSignOut} />}
      title="When should the rest arrive?"
      subtitle="You can change this later in Settings."
      footer={
        <Button
          label="Continue"
          onPress={() =>
            navigation.navigate('SetupNotifications', {
              deliverySettings: values,
            })
          }
        />
      }>
      <Card variant="plain" style={styles.scheduleCard}>
        <DailyScheduleFields values={values} onChange={applyChanges} />
      </Card>
      <Card variant="plain" style={styles.scheduleCard}>
        <WeeklyScheduleFields values={values} onChange={applyChanges} />
      </Card>
      <Card variant="plain" style={styles.intrayCard}>
        <Text variant="subjectStrong">{UNMATCHED_INTRAY_LABEL}</Text>
        <IntrayPicker
          label={UNMATCHED_INTRAY_LABEL}
          value={values.unmatchedIntray}
          onChange={unmatchedIntray => applyChanges({unmatchedIntray})}
        />
      </Card>
    </OnboardingLayout>
  );
};

export default SetupScheduleScreen;

const styles = StyleSheet.create({
  scheduleCard: {paddingVertical: spacing.sm},
  intrayCard: {gap: spacing.sm},
});
