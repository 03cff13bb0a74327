import {useNavigation} from '@react-navigation/native';

import {useGetSubscriptionQuery} from 'src/apis/subscriptionApi';
import SettingsRow from 'src/components/ui/SettingsRow';
import {formatEntitlementStatus} from 'src/helpers/subscription';
import {useAccount} from 'src/hooks/account/useAccount';

const SubscriptionRow = () => {
  const navigation = useNavigation();
  const {entitlement} = useAccount();
  // Prefetched, so that a subscriber's Paywall does not open on the offer.
  useGetSubscriptionQuery();

  return (
    <SettingsRow
      icon="card-outline"
      label="Subscription"
      value={formatEntitlementStatus(entitlement)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
};

export default SubscriptionRow;
