import {useEffect, useState} from 'react';

import {useGetSubscriptionQuery} from 'src/apis/subscriptionApi';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';

export type OfferError = 'offline' | 'serverError' | 'storeUnavailable';

export type Offer =
  | {status: 'loading'}
  | {status: 'failed'; error: OfferError}
  | {status: 'ready'; productId: string; price: string};

/** Each new `requestKey` asks the store again. */
const useStoreOffer = (
  productId: string | undefined,
  requestKey: number | undefined,
) => {
  const {billing} = useDeviceServices();
  const [offer, setOffer] = useState<Offer>({status: 'loading'});

  useEffect(() => {
    if (productId) {
      billing.getPrice(productId).then(
        price => setOffer({status: 'ready', productId, price}),
        () => setOffer({status: 'failed', error: 'storeUnavailable'}),
      );
    }
  }, [billing, productId, requestKey]);

  return offer;
};

/** An offer is ready only when the store sells the product and the server can verify the purchase. */
export const useOffer = () => {
  const {billing} = useDeviceServices();
  const isOnline = useAppSelector(selectIsOnline);
  const {
    data: overview,
    isError,
    isFetching,
    fulfilledTimeStamp,
    refetch,
  } = useGetSubscriptionQuery(undefined, {refetchOnMountOrArgChange: true});
  const storeOffer = useStoreOffer(overview?.productId, fulfilledTimeStamp);

  const getOffer = (): Offer => {
    if (!isOnline) return {status: 'failed', error: 'offline'};
    if (isError) return {status: 'failed', error: 'serverError'};
    if (overview && !overview.supportedStores.includes(billing.store))
      return {status: 'failed', error: 'storeUnavailable'};
    return storeOffer;
  };

  return {
    offer: getOffer(),
    subscription: overview?.subscription ?? null,
    isReloading: isFetching,
    reloadOffer: () => void refetch(),
  };
};
