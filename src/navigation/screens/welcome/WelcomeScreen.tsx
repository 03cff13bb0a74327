import {StyleSheet} from 'react-native';

import WelcomeArtwork from 'src/components/artwork/WelcomeArtwork';
import Button from 'src/components/buttons/Button';
import OnboardingLayout from 'src/components/ui/OnboardingLayout';
import Text from 'src/components/ui/Text';
import TextLink from 'src/components/ui/TextLink';
import {useAppConfig} from 'src/contexts/AppConfigContext';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {useGmailConnection} from 'src/hooks/auth/useGmailConnection';
import {selectAccount} from 'src/redux/accountSlice';
import {useAppSelector} from 'src/redux/hooks';
import {spacing} from 'src/theme';

const PITCH = {
  title: 'Only urgent mail\ninterrupts you',
  description: 'The rest arrives when you choose.',
};

const describeExpiredSession = (emailAddress: string) => ({
  title: 'You’ve been signed out',
  description: `Connect ${emailAddress} again. Your drafts and unsent changes are saved.`,
});

const WelcomeScreen = () => {
  const {privacyUrl} = useAppConfig();
  const {browser} = useDeviceServices();
  const {isConnecting, refusal, startConnection} = useGmailConnection();
  // Sign-out clears the account, so one is present only after the session expired.
  const expiredAccount = useAppSelector(selectAccount);
  const {title, description} =
    refusal ??
    (expiredAccount
      ? describeExpiredSession(expiredAccount.emailAddress)
      : PITCH);

  return (
    <OnboardingLayout
      background="lilac"
      header={
        <Text variant="headline" centered style={styles.wordmark}>
          Stillpost
        </Text>
      }
      artwork={<WelcomeArtwork />}
      title={title}
      subtitle={description}
      footer={
        <>
          <Button
            icon="logo-google"
            label={refusal ? 'Try again' : 'Connect Gmail'}
            busy={isConnecting}
            onPress={startConnection}
          />
          <Text variant="caption" color="textSecondary" centered>
            Stillpost stores senders, subjects and previews on its server to
            sort your mail. It never deletes a message.{' '}
            <TextLink
              label="Privacy"
              onPress={() => browser.openUrl(privacyUrl)}
            />
          </Text>
        </>
      }
    />
  );
};

export default WelcomeScreen;

const styles = StyleSheet.create({
  wordmark: {paddingTop: spacing.xl},
});
