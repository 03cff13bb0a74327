import {configure} from '@testing-library/react-native';
import {runInThisContext} from 'node:vm';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>(
    '@react-native-community/netinfo/jest/netinfo-mock',
  ),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: object}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);
jest.mock('expo-crypto', () => jest.requireActual<object>('./expoCryptoMock'));

// The preset's fetch classes are stubs; the in-memory backend needs Node's.
for (const name of [
  'Request',
  'Response',
  'Headers',
  'AbortController',
  'AbortSignal',
]) {
  Object.defineProperty(globalThis, name, {
    value: runInThisContext(name),
    configurable: true,
    writable: true,
  });
}

// Timers are fake, so this timeout does not depend on the machine's speed.
configure({asyncUtilTimeout: 3000});
