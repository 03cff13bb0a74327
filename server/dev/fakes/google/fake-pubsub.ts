import {randomUUID} from 'node:crypto';

import type {Clock} from '../../../src/config/clock.js';
import type {IdTokenSigner} from './id-token-signer.js';

export const PUBSUB_SERVICE_ACCOUNT =
  'pubsub-push@stillpost-dev.iam.gserviceaccount.com';

const ACKNOWLEDGING_STATUS_CODES = [200, 201, 202, 204];
const ACKNOWLEDGEMENT_DEADLINE_MS = 10_000;
const TOKEN_REUSE_PERIOD_MS = 30 * 60_000;
const REDELIVERY_DELAYS_MS = [1000, 2000, 4000, 8000];

/** Pub/Sub push subscriptions with OIDC authentication, one per topic. */
export class FakePubSub {
  /** Push requests started so far, redeliveries included. */
  requestCount = 0;
  private readonly endpointUrlsByTopic = new Map<string, string>();
  private readonly tokensByEndpointUrl = new Map<
    string,
    {value: string; signedAtMs: number}
  >();
  private activeRequestCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly signer: IdTokenSigner,
  ) {}

  /** False while a push request is open. A scheduled redelivery does not count. */
  get isIdle(): boolean {
    return this.activeRequestCount === 0;
  }

  subscribe(topicName: string, endpointUrl: string): void {
    this.endpointUrlsByTopic.set(topicName, endpointUrl);
  }

  unsubscribeAll(): void {
    this.endpointUrlsByTopic.clear();
  }

  /** Resolves after the first delivery attempt. An unacknowledged message is redelivered in the background. */
  publish(topicName: string, data: object): Promise<void> {
    return this.deliverEnvelope(
      topicName,
      this.buildEnvelope(topicName, data),
      REDELIVERY_DELAYS_MS,
    );
  }

  buildEnvelope(topicName: string, data: object): object {
    return {
      message: {
        data: Buffer.from(JSON.stringify(data)).toString('base64url'),
        messageId: randomUUID(),
        publishTime: this.clock.now().toISOString(),
      },
      subscription: topicName.replace('/topics/', '/subscriptions/'),
    };
  }

  /** `claims` overrides those of a valid token. */
  signPushToken(endpointUrl: string, claims: object = {}): string {
    return this.signer.signToken({
      aud: endpointUrl,
      email: PUBSUB_SERVICE_ACCOUNT,
      email_verified: true,
      ...claims,
    });
  }

  /** Signing each request would make the fakes the bottleneck of a load test. */
  private getPushToken(endpointUrl: string): string {
    let token = this.tokensByEndpointUrl.get(endpointUrl);
    if (!token || Date.now() - token.signedAtMs > TOKEN_REUSE_PERIOD_MS) {
      token = {value: this.signPushToken(endpointUrl), signedAtMs: Date.now()};
      this.tokensByEndpointUrl.set(endpointUrl, token);
    }
    return token.value;
  }

  private async deliverEnvelope(
    topicName: string,
    envelope: object,
    redeliveryDelaysMs: number[],
  ): Promise<void> {
    const endpointUrl = this.endpointUrlsByTopic.get(topicName);
    if (!endpointUrl) {
      return;
    }
    const isAcknowledged = await this.postEnvelope(endpointUrl, envelope);
    const [delayMs, ...laterDelaysMs] = redeliveryDelaysMs;
    if (!isAcknowledged && delayMs !== undefined) {
      setTimeout(
        () => void this.deliverEnvelope(topicName, envelope, laterDelaysMs),
        delayMs,
      ).unref();
    }
  }

  private async postEnvelope(
    endpointUrl: string,
    envelope: object,
  ): Promise<boolean> {
    this.requestCount += 1;
    this.activeRequestCount += 1;
    try {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${this.getPushToken(endpointUrl)}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(envelope),
        signal: AbortSignal.timeout(ACKNOWLEDGEMENT_DEADLINE_MS),
      });
      await response.arrayBuffer();
      return ACKNOWLEDGING_STATUS_CODES.includes(response.status);
    } catch {
      return false;
    } finally {
      this.activeRequestCount -= 1;
    }
  }
}
