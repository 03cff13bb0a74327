import SettingsGroup from 'src/components/ui/SettingsGroup';
import SettingsRow from 'src/components/ui/SettingsRow';
import {useAccountDeletion} from 'src/hooks/account/useAccountDeletion';
import {useSortingControls} from 'src/hooks/account/useSortingControls';
import {useSignOut} from 'src/hooks/auth/useSignOut';
import SubscriptionRow from 'src/navigation/screens/paywall/SubscriptionRow';

const AccountGroup = () => {
  const {isSortingOff, isRemoving, confirmLabelRemoval} = useSortingControls();
  const {isSigningOut, confirmSignOut} = useSignOut();
  const {isDeleting, confirmDeletion} = useAccountDeletion();

  return (
    <SettingsGroup title="Account">
      <SubscriptionRow />
      {!isSortingOff && (
        <SettingsRow
          icon="pricetags-outline"
          label="Remove sorting labels"
          busy={isRemoving}
          onPress={confirmLabelRemoval}
        />
      )}
      <SettingsRow
        icon="log-out-outline"
        label="Sign out"
        busy={isSigningOut}
        onPress={confirmSignOut}
      />
      <SettingsRow
        destructive
        icon="trash-outline"
        label="Delete account data"
        busy={isDeleting}
        onPress={confirmDeletion}
      />
    </SettingsGroup>
  );
};

export default AccountGroup;
