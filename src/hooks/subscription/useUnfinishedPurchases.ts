import {useEffect} from 'react';

import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {selectIsActiveAndOnline} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {
  submitPurchase,
  submitUnfinishedPurchases,
} from 'src/redux/purchaseThunks';

/** Submits the purchases that completed outside the paywall, or whose verification failed. */
export const useUnfinishedPurchases = () => {
  const dispatch = useAppDispatch();
  const {billing} = useDeviceServices();
  const isActiveAndOnline = useAppSelector(selectIsActiveAndOnline);

  useEffect(
    () =>
      billing.addPurchaseListener(
        purchase => void dispatch(submitPurchase(purchase)),
      ),
    [billing, dispatch],
  );

  useEffect(() => {
    if (isActiveAndOnline) void dispatch(submitUnfinishedPurchases());
  }, [dispatch, isActiveAndOnline]);
};
