import type {androidpublisher_v3} from '@googleapis/androidpublisher';
import {generateKeyPairSync, randomUUID} from 'node:crypto';

import type {Clock} from '../../../src/config/clock.js';
import type {FakePubSub} from '../google/fake-pubsub.js';
import {
  type FakePurchase,
  FakeStore,
  type PurchaseState,
  getGracePeriodEndMs,
} from './fake-store.js';

export const PLAY_TOPIC_NAME = 'projects/stillpost-dev/topics/play';

const WIRE_VALUES: Record<
  PurchaseState,
  {stateSuffix: string; notificationType: number}
> = {
  pending: {stateSuffix: 'PENDING', notificationType: 4},
  trial: {stateSuffix: 'ACTIVE', notificationType: 4},
  active: {stateSuffix: 'ACTIVE', notificationType: 2},
  cancelled: {stateSuffix: 'CANCELED', notificationType: 3},
  paymentFailing: {stateSuffix: 'ACTIVE', notificationType: 2},
  gracePeriod: {stateSuffix: 'IN_GRACE_PERIOD', notificationType: 6},
  onHold: {stateSuffix: 'ON_HOLD', notificationType: 5},
  paused: {stateSuffix: 'PAUSED', notificationType: 10},
  expired: {stateSuffix: 'EXPIRED', notificationType: 13},
  refunded: {stateSuffix: 'EXPIRED', notificationType: 12},
};

export function buildSubscriptionResource(
  purchase: FakePurchase,
): androidpublisher_v3.Schema$SubscriptionPurchaseV2 {
  const {state, accountId, productId, expiredPurchaseId} = purchase;
  const expiresAt = new Date(
    state === 'gracePeriod'
      ? getGracePeriodEndMs(purchase)
      : purchase.periodEndMs,
  );
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${WIRE_VALUES[state].stateSuffix}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isFinished ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [
      {
        productId,
        expiryTime: state === 'pending' ? undefined : expiresAt.toISOString(),
      },
    ],
    externalAccountIdentifiers: accountId
      ? {obfuscatedExternalAccountId: accountId}
      : undefined,
    linkedPurchaseToken: purchase.linkedPurchaseId,
    outOfAppPurchaseContext: expiredPurchaseId
      ? {expiredPurchaseToken: expiredPurchaseId}
      : undefined,
  };
}

export class FakePlay extends FakeStore {
  /** Short, because every test server generates one. */
  readonly serviceAccountKeyPair = generateKeyPairSync('rsa', {
    modulusLength: 1024,
  });

  constructor(
    clock: Clock,
    private readonly pubSub: FakePubSub,
    purchases?: FakePurchase[],
  ) {
    super(clock, purchases);
  }

  protected override createPurchaseId(): string {
    return `play.${randomUUID()}`;
  }

  override async getEnvironment(): Promise<NodeJS.ProcessEnv> {
    return {
      PLAY_SERVICE_ACCOUNT: 'play@stillpost-dev.iam.gserviceaccount.com',
      PLAY_PRIVATE_KEY: this.serviceAccountKeyPair.privateKey
        .export({type: 'pkcs8', format: 'pem'})
        .toString(),
    };
  }

  override async issueToken(purchase: FakePurchase): Promise<string> {
    return purchase.id;
  }

  override sendNotification({
    id,
    state,
    applicationId,
  }: FakePurchase): Promise<void> {
    const event =
      state === 'refunded'
        ? {voidedPurchaseNotification: {purchaseToken: id, productType: 1}}
        : {
            subscriptionNotification: {
              purchaseToken: id,
              notificationType: WIRE_VALUES[state].notificationType,
            },
          };
    return this.pubSub.publish(PLAY_TOPIC_NAME, {
      version: '1.0',
      packageName: applicationId,
      eventTimeMillis: String(this.clock.now().getTime()),
      ...event,
    });
  }
}
