import {useTransition} from 'react';

import type {Subscription} from 'src/apis/generatedApi';
import {subscriptionApi} from 'src/apis/subscriptionApi';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {useToast} from 'src/contexts/ToastProvider';
import {useAppDispatch} from 'src/redux/hooks';

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the phone's own store, or the web page of the other one if the subscription was bought there. */
export const useSubscriptionManagement = ({
  store,
  storeProductId,
}: Subscription) => {
  const dispatch = useAppDispatch();
  const {billing, browser} = useDeviceServices();
  const {showToast} = useToast();
  const [isOpening, startTransition] = useTransition();

  const openManagement = () =>
    startTransition(async () => {
      try {
        await (store === billing.store
          ? billing.openSubscriptionManagement(storeProductId)
          : browser.openUrl(MANAGEMENT_URLS[store]));
        dispatch(subscriptionApi.util.invalidateTags(['Account']));
      } catch {
        showToast({message: 'Couldn’t open the store. Please try again.'});
      }
    });

  return {isOpening, openManagement};
};
