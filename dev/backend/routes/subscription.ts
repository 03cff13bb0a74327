import type {
  PurchaseReceipt,
  Subscription,
  SubscriptionOverview,
} from 'src/apis/generatedApi';

import {
  PRODUCT_ID,
  SUBSCRIBED_ACCOUNT_FIELDS,
  createSubscription,
} from '../fixtures/subscription';
import type {RouteRequest, Routes} from '../routing';

export const subscriptionRoutes: Routes = {
  'GET /subscription': ({state}): SubscriptionOverview => ({
    productId: PRODUCT_ID,
    supportedStores: ['appStore', 'play'],
    subscription: state.subscription,
  }),

  'PUT /subscription': ({
    state,
    body,
  }: RouteRequest<PurchaseReceipt>): Subscription => {
    Object.assign(state.account, SUBSCRIBED_ACCOUNT_FIELDS);
    state.subscription = createSubscription({store: body.store});
    return state.subscription;
  },
};
