import {WebBrowserResultType, openAuthSessionAsync} from 'expo-web-browser';

import appConfig from '../../../../app.config';
import {nativeAuthSession} from '../nativeAuthSession';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const START_URL = 'https://api.stillpost.test/auth/google/start';

it('waits for a redirect to the scheme of the app config', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({type: WebBrowserResultType.CANCEL});

  await nativeAuthSession.openSession(START_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    START_URL,
    `${String(appConfig.scheme)}://auth`,
  );
});

it('resolves with the redirect URL', async () => {
  const url = 'stillpost://auth?code=abc';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({type: 'success', url});

  expect(await nativeAuthSession.openSession(START_URL)).toBe(url);
});

it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'resolves with null for the result %s',
  async type => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({type});

    expect(await nativeAuthSession.openSession(START_URL)).toBeNull();
  },
);
