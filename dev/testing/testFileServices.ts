import {difference} from 'es-toolkit';

import type {BodyStorageService} from 'src/services/bodyStorage';
import type {RemoteFile} from 'src/services/fileSharing';

export const createTestBodyStorage = () => {
  const values = new Map<string, string>();
  const listIds = () => [...values.keys()];
  const storage: BodyStorageService = {
    getItem: messageId => Promise.resolve(values.get(messageId) ?? null),
    setItem: (messageId, value) => {
      values.set(messageId, value);
      return Promise.resolve();
    },
    retainItems: messageIds => {
      difference(listIds(), messageIds).forEach(id => values.delete(id));
      return Promise.resolve(listIds());
    },
  };
  return {...storage, listIds};
};

export const createTestFileSharing = () => ({
  openFile: jest.fn<Promise<void>, [RemoteFile]>().mockResolvedValue(),
  shareFile: jest.fn<Promise<void>, [RemoteFile]>().mockResolvedValue(),
  deleteDownloads: jest.fn<void, []>(),
});
