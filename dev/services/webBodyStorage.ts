import {difference, intersection} from 'es-toolkit';

import type {BodyStorageService} from 'src/services/bodyStorage';

const openCache = () => caches.open('stillpost.bodies');

export const webBodyStorage: BodyStorageService = {
  getItem: async messageId => {
    const response = await (await openCache()).match(`/${messageId}`);
    return response?.text() ?? null;
  },
  setItem: async (messageId, value) =>
    (await openCache()).put(`/${messageId}`, new Response(value)),
  retainItems: async messageIds => {
    const cache = await openCache();
    const storedIds = (await cache.keys()).map(request =>
      new URL(request.url).pathname.slice(1),
    );
    await Promise.all(
      difference(storedIds, messageIds).map(id => cache.delete(`/${id}`)),
    );
    return intersection(storedIds, messageIds);
  },
};
