import {
  androidpublisher,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import {Injectable} from '@nestjs/common';
import {JWT, gaxios} from 'google-auth-library';

import type {PlayConfig} from '../../config/billing-config.js';
import {Clock} from '../../config/clock.js';
import {Config} from '../../config/config.js';
import type {PurchaseReference, StorePurchase} from '../store-purchase.js';
import {StoreUnavailableError, mapStoreStatus} from '../subscription-errors.js';
import {mapPlayPurchase} from './map-play-purchase.js';

type PurchasesApi = androidpublisher_v3.Resource$Purchases;

function isTokenRequest(url: string | URL | Request): boolean {
  return !new Request(url).url.includes('/androidpublisher/');
}

function createPurchasesApi(
  {providerUrls, providerTimeoutMs: timeout}: Config,
  play: PlayConfig,
): PurchasesApi {
  const auth = new JWT({
    email: play.serviceAccount,
    key: play.privateKey,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    forceRefreshOnFailure: true,
    transporterOptions: {
      timeout,
      // The library has no option for the token URL of a service account.
      fetchImplementation: (url, init) =>
        fetch(isTokenRequest(url) ? providerUrls.googleToken : url, init),
    },
  });
  return androidpublisher({
    version: 'v3',
    auth,
    rootUrl: providerUrls.play,
    retry: false,
    timeout,
  }).purchases;
}

function throwPlayError(error: unknown): never {
  if (!(error instanceof gaxios.GaxiosError)) {
    throw error;
  }
  // A 400 from the token endpoint is about our credentials, not the purchase.
  throw isTokenRequest(error.config.url)
    ? new StoreUnavailableError(
        'play',
        'the token request for PLAY_SERVICE_ACCOUNT failed',
      )
    : mapStoreStatus('play', error.status);
}

export function createPlayReference(purchaseToken: string): PurchaseReference {
  return {store: 'play', purchaseId: purchaseToken, sandbox: false};
}

@Injectable()
export class PlayClient {
  private readonly packageName: string;
  private readonly purchasesApi?: PurchasesApi;

  constructor(
    config: Config,
    private readonly clock: Clock,
  ) {
    const {applicationId, play} = config.billing;
    this.packageName = applicationId;
    this.purchasesApi = play && createPurchasesApi(config, play);
  }

  async fetchPurchase(reference: PurchaseReference): Promise<StorePurchase> {
    const {data} = await this.getPurchasesApi()
      .subscriptionsv2.get({
        packageName: this.packageName,
        token: reference.purchaseId,
      })
      .catch(throwPlayError);
    return mapPlayPurchase(reference, data, this.clock.now());
  }

  async acknowledgePurchase({
    purchaseId,
    storeProductId,
  }: StorePurchase): Promise<void> {
    await this.getPurchasesApi()
      .subscriptions.acknowledge({
        packageName: this.packageName,
        subscriptionId: storeProductId,
        token: purchaseId,
      })
      .catch(throwPlayError);
  }

  private getPurchasesApi(): PurchasesApi {
    if (!this.purchasesApi) {
      throw new StoreUnavailableError(
        'play',
        'BILLING_STORES does not list it',
      );
    }
    return this.purchasesApi;
  }
}
