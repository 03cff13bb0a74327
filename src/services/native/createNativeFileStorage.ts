import {Mutex} from 'es-toolkit';
import {Directory, File, Paths} from 'expo-file-system';

import type {FileStorageService} from '../fileStorage';

const TEMPORARY_FILE_NAME = 'item.tmp';

/** The system may purge the `cache` location, and excludes it from backups. */
export const createNativeFileStorage = (
  location: 'cache' | 'document',
  directoryName: string,
): FileStorageService => {
  const mutex = new Mutex();

  const runExclusively = async <Result>(
    operation: (directory: Directory) => Result | Promise<Result>,
  ): Promise<Result> => {
    await mutex.acquire();
    try {
      const directory = new Directory(Paths[location], directoryName);
      directory.create({idempotent: true});
      return await operation(directory);
    } finally {
      mutex.release();
    }
  };

  return {
    listKeys: () =>
      runExclusively(directory =>
        directory
          .list()
          .map(file => file.name)
          .filter(name => name !== TEMPORARY_FILE_NAME),
      ),
    getItem: key =>
      runExclusively(directory => {
        const file = new File(directory, key);
        return file.exists ? file.text() : null;
      }),
    setItem: (key, value) =>
      runExclusively(async directory => {
        // File.write truncates its file first, on both platforms.
        const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
        await temporaryFile.write(value);
        await temporaryFile.move(new File(directory, key), {overwrite: true});
      }),
    deleteItem: key =>
      runExclusively(directory => {
        const file = new File(directory, key);
        if (file.exists) file.delete();
      }),
    deleteAllItems: () => runExclusively(directory => directory.delete()),
  };
};
