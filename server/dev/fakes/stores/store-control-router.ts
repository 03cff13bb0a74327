import {Router} from 'express';
import {z} from 'zod';

import {
  type FakePurchase,
  type FakeStore,
  purchaseInputSchema,
  purchaseStateSchema,
} from './fake-store.js';

const ownerQuerySchema = z.object({storeUserId: z.string()});
const changesSchema = z
  .object({state: purchaseStateSchema, isFinished: z.boolean()})
  .partial();

/** The phone's side of a store: the app's fake billing service buys through these routes. */
export function createStoreControlRouter(store: FakeStore): Router {
  const addToken = async (purchase: FakePurchase) => ({
    ...purchase,
    token: await store.issueToken(purchase),
  });
  const router = Router();

  router.get('/purchases', async (request, response) => {
    const {storeUserId} = ownerQuerySchema.parse(request.query);
    response.json(
      await Promise.all(store.listOwnedPurchases(storeUserId).map(addToken)),
    );
  });

  router.post('/purchases', async (request, response) => {
    response.json(
      await addToken(
        store.createPurchase(purchaseInputSchema.parse(request.body)),
      ),
    );
  });

  router.patch('/purchases/:id', async (request, response) => {
    const {state, isFinished} = changesSchema.parse(request.body);
    const purchase = store.findPurchase(request.params.id);
    if (!purchase) {
      response.status(404).json({});
      return;
    }
    purchase.isFinished = isFinished ?? purchase.isFinished;
    if (state) {
      await store.changeState(purchase, state);
    }
    response.json(purchase);
  });

  return router;
}
