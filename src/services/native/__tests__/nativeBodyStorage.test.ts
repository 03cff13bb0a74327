import {nativeBodyStorage} from '../nativeBodyStorage';

it('returns a stored item', async () => {
  await nativeBodyStorage.setItem('m1', 'こんにちは');

  expect(await nativeBodyStorage.getItem('m1')).toBe('こんにちは');
});

it('deletes the items that are not retained', async () => {
  await nativeBodyStorage.setItem('m1', 'first');
  await nativeBodyStorage.setItem('m2', 'second');

  expect(await nativeBodyStorage.retainItems(['m2', 'm3'])).toEqual(['m2']);
  expect(await nativeBodyStorage.getItem('m1')).toBeNull();
});
