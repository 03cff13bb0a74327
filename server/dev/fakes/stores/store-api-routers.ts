import {attempt} from 'es-toolkit';
import {type RequestHandler, Router} from 'express';
import jwt from 'jsonwebtoken';
import {type KeyObject, randomUUID} from 'node:crypto';
import {z} from 'zod';

import {getBearerToken} from '../../../src/auth/auth.decorators.js';
import type {FakeAppStore} from './fake-app-store.js';
import {type FakePlay, buildSubscriptionResource} from './fake-play.js';
import type {FakeStore} from './fake-store.js';

const PLAY_PURCHASES_PATH =
  '/androidpublisher/v3/applications/:packageName/purchases';

const assertionGrantSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});

function isSignedBy(token: string | undefined, publicKey: KeyObject): boolean {
  const [error] = attempt(() => jwt.verify(token ?? '', publicKey));
  return !error;
}

/** Applies the store's fault, then checks the bearer token. */
function createApiGuard(
  store: FakeStore,
  isAuthorized: (bearerToken: string | undefined) => boolean,
): RequestHandler {
  return (request, response, next) => {
    if (store.fault === 'timeout') {
      return;
    }
    if (store.fault === 'serverError') {
      response.status(500).json({});
    } else if (isAuthorized(getBearerToken(request))) {
      next();
    } else {
      response.status(401).json({});
    }
  };
}

export function createAppStoreRouter(appStore: FakeAppStore): Router {
  const router = Router();
  router.use(
    '/app-store',
    createApiGuard(appStore, token =>
      isSignedBy(token, appStore.apiKeyPair.publicKey),
    ),
  );

  router.get(
    '/app-store/:environment/inApps/v1/subscriptions/:transactionId',
    async ({params}, response) => {
      const purchase = appStore.findPurchase(params.transactionId);
      if (
        purchase?.environment !== params.environment ||
        purchase.state === 'pending'
      ) {
        response.status(404).json({
          errorCode: 4040010,
          errorMessage: 'Transaction id not found.',
        });
        return;
      }
      response.json({
        environment: purchase.environment,
        bundleId: purchase.applicationId,
        data: [
          {
            subscriptionGroupIdentifier: '1',
            lastTransactions: [await appStore.buildLastTransaction(purchase)],
          },
        ],
      });
    },
  );

  return router;
}

export function createPlayRouter(play: FakePlay): Router {
  const accessToken = randomUUID();
  const router = Router();

  // Other grant types belong to the OAuth router.
  router.post('/token', (request, response, next) => {
    const {data: grant} = assertionGrantSchema.safeParse(request.body);
    if (!grant) {
      next();
    } else if (
      isSignedBy(grant.assertion, play.serviceAccountKeyPair.publicKey)
    ) {
      response.json({
        access_token: accessToken,
        token_type: 'Bearer',
        expires_in: 3600,
      });
    } else {
      response.status(400).json({error: 'invalid_grant'});
    }
  });

  router.use(
    '/androidpublisher',
    createApiGuard(play, token => token === accessToken),
  );

  router.get(
    `${PLAY_PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({params}, response) => {
      const purchase = play.findPurchase(params.token);
      if (purchase?.applicationId === params.packageName) {
        response.json(buildSubscriptionResource(purchase));
      } else {
        response
          .status(400)
          .json({error: {code: 400, message: 'Invalid Value'}});
      }
    },
  );

  router.post<{token: string}>(
    `${PLAY_PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({params}, response) => {
      const purchase = play.findPurchase(params.token);
      if (purchase) {
        purchase.isFinished = true;
      }
      response.status(purchase ? 204 : 400).end();
    },
  );

  return router;
}
