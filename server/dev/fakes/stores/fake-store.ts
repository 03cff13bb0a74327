import {z} from 'zod';

import {DAY_MS} from '../../../src/common/durations.js';
import type {Clock} from '../../../src/config/clock.js';

export const APPLICATION_ID = 'app.stillpost';
const BILLING_PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 6 * DAY_MS;

/**
 * `trial` is a store's own free period. `paymentFailing` is active until its
 * period ends, then in `gracePeriod`, then `onHold`. Only Play has `paused`.
 */
export const purchaseStateSchema = z.enum([
  'pending',
  'trial',
  'active',
  'cancelled',
  'paymentFailing',
  'gracePeriod',
  'onHold',
  'paused',
  'expired',
  'refunded',
]);
export type PurchaseState = z.infer<typeof purchaseStateSchema>;

const ENDED_STATES: PurchaseState[] = [
  'onHold',
  'paused',
  'expired',
  'refunded',
];

export const purchaseInputSchema = z.object({
  /** The Apple or Google user on the phone. */
  storeUserId: z.string().optional(),
  accountId: z.string().optional(),
  applicationId: z.string().default(APPLICATION_ID),
  productId: z.string().default('stillpost_monthly'),
  state: purchaseStateSchema.default('active'),
  /** App Store only. */
  environment: z.enum(['Sandbox', 'Production']).default('Sandbox'),
  /** Play only: the running purchase that this one replaces. */
  linkedPurchaseId: z.string().optional(),
  /** Play only: the expired purchase that was renewed in the Play Store app. */
  expiredPurchaseId: z.string().optional(),
});
export type PurchaseInput = z.input<typeof purchaseInputSchema>;

export interface FakePurchase extends z.output<typeof purchaseInputSchema> {
  id: string;
  periodEndMs: number;
  /** Finished on the App Store, acknowledged on Play. */
  isFinished: boolean;
}

export function getGracePeriodEndMs(purchase: FakePurchase): number {
  return purchase.periodEndMs + GRACE_PERIOD_MS;
}

function applyElapsedTime(purchase: FakePurchase, nowMs: number): void {
  const {state, periodEndMs} = purchase;
  if (nowMs < periodEndMs) {
    return;
  }
  if (state === 'trial' || state === 'active') {
    const renewalCount =
      Math.floor((nowMs - periodEndMs) / BILLING_PERIOD_MS) + 1;
    purchase.state = 'active';
    purchase.periodEndMs += renewalCount * BILLING_PERIOD_MS;
  } else if (state === 'cancelled') {
    purchase.state = 'expired';
  } else if (state === 'paymentFailing' || state === 'gracePeriod') {
    purchase.state =
      nowMs < getGracePeriodEndMs(purchase) ? 'gracePeriod' : 'onHold';
  }
}

/** The purchases of one store. They renew and lapse by the clock, without a notification. */
export abstract class FakeStore {
  /** Affects every call to the store's server API while it is set. */
  fault?: 'serverError' | 'timeout';

  constructor(
    protected readonly clock: Clock,
    private readonly purchases: FakePurchase[] = [],
  ) {}

  protected abstract createPurchaseId(): string;

  /** The token that the store gives to the app. */
  abstract issueToken(purchase: FakePurchase): Promise<string>;

  /** Resolves once the server has answered. */
  abstract sendNotification(purchase: FakePurchase): Promise<void>;

  /** The server's environment variables for this store. */
  abstract getEnvironment(): Promise<NodeJS.ProcessEnv>;

  createPurchase(input: PurchaseInput): FakePurchase {
    const values = purchaseInputSchema.parse(input);
    const periodEndMs =
      this.clock.now().getTime() +
      (ENDED_STATES.includes(values.state) ? 0 : BILLING_PERIOD_MS);
    const purchase = {
      ...values,
      id: this.createPurchaseId(),
      periodEndMs,
      isFinished: false,
    };
    this.purchases.push(purchase);
    return purchase;
  }

  listPurchases(): FakePurchase[] {
    const nowMs = this.clock.now().getTime();
    this.purchases.forEach(purchase => applyElapsedTime(purchase, nowMs));
    return this.purchases;
  }

  listOwnedPurchases(storeUserId: string): FakePurchase[] {
    return this.listPurchases().filter(
      purchase =>
        purchase.storeUserId === storeUserId &&
        !ENDED_STATES.includes(purchase.state),
    );
  }

  findPurchase(id: string): FakePurchase | undefined {
    return this.listPurchases().find(purchase => purchase.id === id);
  }

  /** Also notifies the server. Assigning `purchase.state` does not. */
  async changeState(
    purchase: FakePurchase,
    state: PurchaseState,
  ): Promise<void> {
    purchase.state = state;
    await this.sendNotification(purchase);
  }
}
