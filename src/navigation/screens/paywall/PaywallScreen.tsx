import PaywallArtwork from 'src/components/artwork/PaywallArtwork';
import OnboardingLayout from 'src/components/ui/OnboardingLayout';
import StackHeader from 'src/components/ui/StackHeader';
import {useToast} from 'src/contexts/ToastProvider';
import {getPaywallHeading, isSubscriptionOpen} from 'src/helpers/subscription';
import {useAccount} from 'src/hooks/account/useAccount';
import {useOffer} from 'src/hooks/subscription/useOffer';
import type {SignedInScreenProps} from 'src/navigation/types';
import {useIsShortWindow} from 'src/theme';

import ManageSubscriptionButton from './ManageSubscriptionButton';
import OfferActions from './OfferActions';
import PaywallBenefits from './PaywallBenefits';
import RenewalTerms from './RenewalTerms';

const PaywallScreen = ({navigation}: SignedInScreenProps<'Paywall'>) => {
  const {entitlement} = useAccount();
  const {offer, subscription, isReloading, reloadOffer} = useOffer();
  const {showToast} = useToast();
  const isShortWindow = useIsShortWindow();

  const handleSubscribed = () => {
    showToast({message: 'You’re subscribed. Thank you!'});
    if (navigation.isFocused()) navigation.popTo('Tabs', {screen: 'Rules'});
  };

  return (
    <OnboardingLayout
      {...getPaywallHeading(entitlement, subscription)}
      background="lilac"
      header={
        <StackHeader backVariant="close" onBack={() => navigation.goBack()} />
      }
      // In a short window the artwork would push the benefits under the footer.
      artwork={!isShortWindow && <PaywallArtwork />}
      footer={
        <>
          {subscription && isSubscriptionOpen(subscription) ? (
            <ManageSubscriptionButton subscription={subscription} />
          ) : (
            <OfferActions
              offer={offer}
              isReloading={isReloading}
              onReload={reloadOffer}
              onSubscribed={handleSubscribed}
            />
          )}
          <RenewalTerms />
        </>
      }>
      <PaywallBenefits />
    </OnboardingLayout>
  );
};

export default PaywallScreen;
