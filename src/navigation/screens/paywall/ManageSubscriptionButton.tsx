import type {Subscription} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import {useSubscriptionManagement} from 'src/hooks/subscription/useSubscriptionManagement';

type ManageSubscriptionButtonProps = {subscription: Subscription};

const ManageSubscriptionButton = ({
  subscription,
}: ManageSubscriptionButtonProps) => {
  const {isOpening, openManagement} = useSubscriptionManagement(subscription);

  return (
    <Button
      label="Manage subscription"
      busy={isOpening}
      onPress={openManagement}
    />
  );
};

export default ManageSubscriptionButton;
