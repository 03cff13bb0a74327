import type {FileStorageService} from 'src/services/fileStorage';

/** Stores items with the Cache API, because they can exceed localStorage's quota. */
export const createWebFileStorage = (cacheName: string): FileStorageService => {
  const runExclusively = async <Result>(
    operation: (cache: Cache) => Promise<Result>,
  ): Promise<Result> =>
    navigator.locks.request(cacheName, async () =>
      operation(await caches.open(cacheName)),
    );

  return {
    listKeys: () =>
      runExclusively(async cache =>
        (await cache.keys()).map(({url}) => new URL(url).pathname.slice(1)),
      ),
    getItem: key =>
      runExclusively(
        async cache => (await cache.match(`/${key}`))?.text() ?? null,
      ),
    setItem: (key, value) =>
      runExclusively(cache => cache.put(`/${key}`, new Response(value))),
    deleteItem: async key => {
      await runExclusively(cache => cache.delete(`/${key}`));
    },
    deleteAllItems: async () => {
      await runExclusively(() => caches.delete(cacheName));
    },
  };
};
