import {partition} from 'es-toolkit';
import {Directory, File, Paths} from 'expo-file-system';

import type {BodyStorageService} from '../bodyStorage';

/** The cache directory keeps mail out of device backups. */
const openDirectory = (): Directory => {
  const directory = new Directory(Paths.cache, 'message-bodies');
  directory.create({idempotent: true});
  return directory;
};

export const nativeBodyStorage: BodyStorageService = {
  getItem: async messageId => {
    const file = new File(openDirectory(), messageId);
    return file.exists ? await file.text() : null;
  },
  setItem: async (messageId, value) => {
    await new File(openDirectory(), messageId).write(value);
  },
  retainItems: messageIds => {
    const [retainedFiles, otherFiles] = partition(
      openDirectory().list(),
      file => messageIds.includes(file.name),
    );
    otherFiles.forEach(file => file.delete());
    return Promise.resolve(retainedFiles.map(file => file.name));
  },
};
