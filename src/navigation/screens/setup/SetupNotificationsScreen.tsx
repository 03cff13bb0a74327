import NotificationsArtwork from 'src/components/artwork/NotificationsArtwork';
import Button from 'src/components/buttons/Button';
import OnboardingLayout from 'src/components/ui/OnboardingLayout';
import {useSetupCompletion} from 'src/hooks/account/useSetupCompletion';
import type {SetupScreenProps} from 'src/navigation/types';

import SetupHeader from './SetupHeader';

const SetupNotificationsScreen = ({
  navigation,
  route,
}: SetupScreenProps<'SetupNotifications'>) => {
  const {pendingChoice, completeSetup} = useSetupCompletion(
    route.params.deliverySettings,
  );

  return (
    <OnboardingLayout
      background="cream"
      header={<SetupHeader stepIndex={1} onBack={() => navigation.goBack()} />}
      artwork={<NotificationsArtwork />}
      title={'Hear only about\nwhat can’t wait'}
      subtitle="Mail in Now notifies you at once. Daily and Weekly each send one summary."
      footer={
        <>
          <Button
            label="Allow notifications"
            busy={pendingChoice === 'allow'}
            disabled={pendingChoice === 'skip'}
            onPress={() => completeSetup('allow')}
          />
          <Button
            label="Not now"
            variant="text"
            busy={pendingChoice === 'skip'}
            disabled={pendingChoice === 'allow'}
            onPress={() => completeSetup('skip')}
          />
        </>
      }
    />
  );
};

export default SetupNotificationsScreen;
