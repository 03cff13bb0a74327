import {randomUUID} from 'node:crypto';
import {z} from 'zod';

import {ApiClient, type ApiResponse} from '../../dev/api-client.js';
import type {ServerCluster} from '../../dev/cluster/server-cluster.js';
import {signIn} from '../../dev/sign-in.js';
import {waitUntil} from '../../dev/wait-until.js';
import {MINUTE_MS} from '../../src/common/durations.js';

interface AppRequest {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  body?: object;
  idempotencyKey?: string;
  /** The 4xx statuses that are returned. Any other throws. */
  allowedStatuses?: number[];
}

/** Covers a restart of the API process. */
const RETRY_TIMEOUT_MS = 2 * MINUTE_MS;

const reconnectErrorSchema = z.object({code: z.literal('reconnect_required')});

/** Sends requests as the app does: it reconnects when asked to, and retries under one Idempotency-Key. */
export class AppClient {
  private api: ApiClient;

  constructor(
    private readonly cluster: ServerCluster,
    private readonly emailAddress: string,
  ) {
    this.api = new ApiClient(cluster.apiUrl);
  }

  async signIn(): Promise<void> {
    this.api = await waitUntil(
      () => signIn(this.cluster, this.emailAddress, 'UTC').catch(() => null),
      {timeoutMs: RETRY_TIMEOUT_MS, description: 'sign-in succeeds'},
    );
  }

  async sendRequest<Body>(request: AppRequest): Promise<ApiResponse<Body>> {
    const {method, path, body, idempotencyKey = randomUUID()} = request;
    const response = await waitUntil(
      async () => {
        const attempt = await this.api[method]<Body>(path, body, {
          'idempotency-key': idempotencyKey,
        }).catch(() => null);
        if (reconnectErrorSchema.safeParse(attempt?.body).success) {
          await this.signIn();
          return null;
        }
        return attempt && attempt.status < 500 && attempt;
      },
      {timeoutMs: RETRY_TIMEOUT_MS, description: `${path} is answered`},
    );
    const {status} = response;
    if (status >= 300 && !request.allowedStatuses?.includes(status)) {
      throw new Error(
        `${method} ${path} returned ${status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response;
  }
}
