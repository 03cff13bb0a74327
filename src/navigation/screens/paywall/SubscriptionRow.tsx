import {useNavigation} from '@react-navigation/native';

import SettingsRow from 'src/components/ui/SettingsRow';
import {formatEntitlementStatus} from 'src/helpers/subscription';
import {useAccount} from 'src/hooks/account/useAccount';

const SubscriptionRow = () => {
  const navigation = useNavigation();
  const {entitlement} = useAccount();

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
