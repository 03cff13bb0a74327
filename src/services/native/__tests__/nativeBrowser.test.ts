import {openBrowserAsync} from 'expo-web-browser';

import {nativeBrowser} from '../nativeBrowser';

jest.mock('expo-web-browser', () => ({openBrowserAsync: jest.fn()}));

it('opens the URL in the in-app browser', async () => {
  await nativeBrowser.openUrl('https://stillpost.test/privacy');

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://stillpost.test/privacy',
  );
});
