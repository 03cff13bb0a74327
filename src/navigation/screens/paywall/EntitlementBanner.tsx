import {useNavigation} from '@react-navigation/native';

import Banner from 'src/components/ui/Banner';
import {UNMUTE_GMAIL_ADVICE} from 'src/helpers/gmailNotificationAdvice';
import {formatTimeUntilEnd, isEndingSoon} from 'src/helpers/subscription';
import {useAccount} from 'src/hooks/account/useAccount';

type EntitlementBannerProps = {
  /** Hides the countdown until its last days. */
  urgentOnly?: boolean;
};

const EntitlementBanner = ({urgentOnly = false}: EntitlementBannerProps) => {
  const navigation = useNavigation();
  const {entitlement} = useAccount();
  const openPaywall = () => navigation.navigate('Paywall');

  if (entitlement.status === 'expired') {
    return (
      <Banner
        icon="pause-circle"
        title="Rules paused — subscribe"
        description={UNMUTE_GMAIL_ADVICE}
        onPress={openPaywall}
      />
    );
  }
  if (!entitlement.endsAt || (urgentOnly && !isEndingSoon(entitlement)))
    return null;

  const isTrial = entitlement.status === 'trial';
  return (
    <Banner
      icon="time"
      title={`${isTrial ? 'Trial' : 'Subscription'} ends ${formatTimeUntilEnd(entitlement)}`}
      description={isEndingSoon(entitlement) ? UNMUTE_GMAIL_ADVICE : undefined}
      action={{label: isTrial ? 'Subscribe' : 'Renew', onPress: openPaywall}}
    />
  );
};

export default EntitlementBanner;
