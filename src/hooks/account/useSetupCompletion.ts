import {useState} from 'react';

import {useCompleteSetupMutation} from 'src/apis/accountApi';
import {getErrorMessage} from 'src/apis/apiErrors';
import {useToast} from 'src/contexts/ToastProvider';
import {
  type DeliverySettings,
  normalizeDailySchedule,
} from 'src/helpers/releaseSchedule';
import {usePushPermission} from 'src/hooks/push/usePushPermission';

type NotificationChoice = 'allow' | 'skip';

export const useSetupCompletion = (settings: DeliverySettings) => {
  const {showToast} = useToast();
  const {requestPermission} = usePushPermission();
  const [saveSetup] = useCompleteSetupMutation();
  const [pendingChoice, setPendingChoice] = useState<NotificationChoice | null>(
    null,
  );

  const completeSetup = async (choice: NotificationChoice) => {
    setPendingChoice(choice);
    try {
      if (choice === 'allow') {
        await requestPermission();
      }
      await saveSetup({
        setupRequest: {
          ...normalizeDailySchedule(settings),
          weeklyReleaseDay: settings.weeklyReleaseDay,
          weeklyReleaseTime: settings.weeklyReleaseTime,
          unmatchedIntray: settings.unmatchedIntray,
        },
      }).unwrap();
    } catch (error) {
      showToast({message: getErrorMessage(error)});
    }
    setPendingChoice(null);
  };

  return {pendingChoice, completeSetup};
};
