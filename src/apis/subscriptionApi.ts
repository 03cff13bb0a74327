import {accountApi} from './accountApi';

export const subscriptionApi = accountApi.enhanceEndpoints({
  endpoints: {
    getSubscription: {providesTags: ['Account']},
    verifyPurchase: {invalidatesTags: ['Account']},
  },
});

export const {useGetSubscriptionQuery} = subscriptionApi;
