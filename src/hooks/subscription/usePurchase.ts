import {useState} from 'react';

import {useAccount} from 'src/hooks/account/useAccount';
import {useAppDispatch} from 'src/redux/hooks';
import {
  type PurchaseOutcome,
  buySubscription,
  restoreSubscription,
} from 'src/redux/purchaseThunks';

type PurchaseOperation = 'buy' | 'restore';

type PurchaseState = {
  activeOperation?: PurchaseOperation;
  outcome?: PurchaseOutcome;
};

export const usePurchase = (onSubscribed: () => void) => {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [state, setState] = useState<PurchaseState>({});

  const trackOperation = async (
    activeOperation: PurchaseOperation,
    request: Promise<PurchaseOutcome>,
  ) => {
    setState({activeOperation});
    const outcome = await request;
    setState({outcome});
    if (outcome === 'subscribed') onSubscribed();
  };

  return {
    ...state,
    buyProduct: (productId: string) =>
      trackOperation('buy', dispatch(buySubscription(productId, account.id))),
    restorePurchase: () =>
      trackOperation('restore', dispatch(restoreSubscription())),
  };
};
