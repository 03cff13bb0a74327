import {StyleSheet, View} from 'react-native';

import ReconnectArtwork from 'src/components/artwork/ReconnectArtwork';
import Button from 'src/components/buttons/Button';
import Banner from 'src/components/ui/Banner';
import OnboardingLayout from 'src/components/ui/OnboardingLayout';
import {UNMUTE_GMAIL_ADVICE} from 'src/helpers/gmailNotificationAdvice';
import {useAccount} from 'src/hooks/account/useAccount';
import {useAccountDeletion} from 'src/hooks/account/useAccountDeletion';
import {useAccountRefresh} from 'src/hooks/account/useAccountRefresh';
import {useGmailConnection} from 'src/hooks/auth/useGmailConnection';

import SignOutButton from '../settings/SignOutButton';
import HeldMailCard from './HeldMailCard';

const ReconnectScreen = () => {
  const account = useAccount();
  const {isConnecting, refusal, startConnection} = useGmailConnection(account);
  const {isDeleting, confirmDeletion} = useAccountDeletion();
  useAccountRefresh();

  return (
    <OnboardingLayout
      background="cream"
      artwork={<ReconnectArtwork />}
      title="Reconnect Gmail"
      subtitle={`Stillpost no longer has access to ${account.emailAddress}, so sorting has stopped.`}
      footer={
        <>
          {refusal && (
            <View accessible role="alert" aria-live="polite">
              <Banner icon="alert-circle" tone="error" {...refusal} />
            </View>
          )}
          <Button
            label="Reconnect Gmail"
            busy={isConnecting}
            onPress={startConnection}
          />
          <View style={styles.secondaryActions}>
            <SignOutButton />
            <Button
              label="Delete account data"
              variant="destructive"
              busy={isDeleting}
              onPress={confirmDeletion}
            />
          </View>
        </>
      }>
      <Banner plain icon="notifications" title={UNMUTE_GMAIL_ADVICE} />
      <HeldMailCard />
    </OnboardingLayout>
  );
};

export default ReconnectScreen;

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
