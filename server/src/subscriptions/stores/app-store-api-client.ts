import {
  AppStoreServerAPIClient,
  Environment,
} from '@apple/app-store-server-library';
import fetch, {type Response} from 'node-fetch';

import type {AppStoreConfig} from '../../config/billing-config.js';
import type {Config} from '../../config/config.js';

/** Adds a timeout and a configured base URL, for which Apple's client has no options. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;
  private readonly timeoutMs: number;

  constructor(
    config: Config,
    {privateKey, keyId, issuerId}: AppStoreConfig,
    environment: Environment,
  ) {
    super(
      privateKey,
      keyId,
      issuerId,
      config.billing.applicationId,
      environment,
    );
    const {appStore, appStoreSandbox} = config.providerUrls;
    this.baseUrl =
      environment === Environment.SANDBOX ? appStoreSandbox : appStore;
    this.timeoutMs = config.providerTimeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.baseUrl}${path}?${query.toString()}`, {
      method,
      body,
      headers,
      timeout: this.timeoutMs,
    });
  }
}
