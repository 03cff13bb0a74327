import {File} from 'expo-file-system';

import {createNativeFileStorage} from '../createNativeFileStorage';

const storage = createNativeFileStorage('document', 'items');

beforeEach(() => storage.deleteAllItems());

it('returns a stored item', async () => {
  await storage.setItem('m1', 'こんにちは');

  expect(await storage.getItem('m1')).toBe('こんにちは');
});

it('returns null for a missing item', async () => {
  expect(await storage.getItem('m1')).toBeNull();
});

it('lists the keys that were not deleted', async () => {
  await storage.setItem('m1', 'first');
  await storage.setItem('m2', 'second');

  await storage.deleteItem('m1');

  expect(await storage.listKeys()).toEqual(['m2']);
});

it('deletes an item whose write is still in progress', async () => {
  await Promise.all([storage.setItem('m1', 'first'), storage.deleteAllItems()]);

  expect(await storage.listKeys()).toEqual([]);
});

it('keeps the previous value when a write is interrupted', async () => {
  await storage.setItem('m1', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (
    this: File,
  ) {
    this.writeSync('sec');
    return Promise.reject(new Error('No space left on device'));
  });

  await expect(storage.setItem('m1', 'second')).rejects.toThrow('No space');

  expect(await storage.getItem('m1')).toBe('first');
});
