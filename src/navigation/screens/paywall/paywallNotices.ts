import type {ComponentProps} from 'react';

import type Banner from 'src/components/ui/Banner';
import type {OfferError} from 'src/hooks/subscription/useOffer';
import type {PurchaseOutcome} from 'src/redux/purchaseThunks';

/** A cancelled purchase was the user's own choice, and needs no notice. */
export const PAYWALL_NOTICES: Record<
  PurchaseOutcome | OfferError,
  ComponentProps<typeof Banner> | null
> = {
  subscribed: null,
  cancelled: null,
  offline: {
    icon: 'cloud-offline',
    title: 'You’re offline',
    description: 'Subscriptions need a connection.',
  },
  serverError: {
    icon: 'alert-circle',
    title: 'Couldn’t load your subscription',
    description: 'Try again in a moment.',
  },
  storeUnavailable: {
    icon: 'storefront',
    title: 'The store isn’t available',
    description: 'Check that you’re signed in to it, then try again.',
  },
  pending: {
    icon: 'time',
    title: 'Payment pending',
    description: 'Your subscription starts once the store approves it.',
  },
  unverified: {
    icon: 'time',
    title: 'Couldn’t confirm your purchase yet',
    description:
      'You won’t be charged twice. Stillpost tries again whenever you open it.',
  },
  notFound: {
    icon: 'search',
    title: 'No subscription found',
    description: 'Check which store account you’re using.',
  },
  declined: {
    icon: 'alert-circle',
    tone: 'error',
    title: 'The purchase didn’t go through',
    description: 'Check your payment method in the store, then try again.',
  },
  refused: {
    icon: 'alert-circle',
    tone: 'error',
    title: 'This purchase isn’t valid',
    description:
      'The store didn’t confirm it. If you were charged, ask the store for a refund.',
  },
  inUse: {
    icon: 'alert-circle',
    tone: 'error',
    title: 'Another account uses this subscription',
    description:
      'Sign in with that Gmail account and delete its data in Settings, then restore it here.',
  },
};
