import {openBrowserAsync} from 'expo-web-browser';

import type {BrowserService} from '../browser';

export const nativeBrowser: BrowserService = {
  openUrl: async url => {
    await openBrowserAsync(url);
  },
};
