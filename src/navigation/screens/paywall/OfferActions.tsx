import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import Spinner from 'src/components/indicators/Spinner';
import Text from 'src/components/ui/Text';
import type {Offer} from 'src/hooks/subscription/useOffer';
import {usePurchase} from 'src/hooks/subscription/usePurchase';

import PaywallNotice from './PaywallNotice';

type OfferActionsProps = {
  offer: Offer;
  isReloading: boolean;
  onReload: () => void;
  onSubscribed: () => void;
};

const OfferActions = ({
  offer,
  isReloading,
  onReload,
  onSubscribed,
}: OfferActionsProps) => {
  const {activeOperation, outcome, buyProduct, restorePurchase} =
    usePurchase(onSubscribed);

  if (offer.status === 'failed') {
    return (
      <>
        {/* A user who has just paid needs that answer more than the cause. */}
        <PaywallNotice
          kind={outcome === 'unverified' ? outcome : offer.error}
        />
        <Button label="Try again" busy={isReloading} onPress={onReload} />
      </>
    );
  }

  return (
    <>
      {outcome && <PaywallNotice kind={outcome} />}
      <View style={styles.price}>
        {offer.status === 'ready' ? (
          <Text variant="headline" centered>{`${offer.price} a month`}</Text>
        ) : (
          <Spinner />
        )}
      </View>
      <Button
        label="Subscribe"
        busy={activeOperation === 'buy'}
        disabled={offer.status !== 'ready' || activeOperation === 'restore'}
        onPress={() => offer.status === 'ready' && buyProduct(offer.productId)}
      />
      <Button
        variant="text"
        label="Restore purchase"
        busy={activeOperation === 'restore'}
        disabled={activeOperation === 'buy'}
        onPress={restorePurchase}
      />
    </>
  );
};

export default OfferActions;

const styles = StyleSheet.create({
  price: {justifyContent: 'center', minHeight: 28},
});
