import {openAuthSessionAsync} from 'expo-web-browser';

import type {AuthSessionService} from '../authSession';

// Uses the scheme in app.config.ts. The server allows only listed URIs.
const REDIRECT_URI = 'stillpost://auth';

export const nativeAuthSession: AuthSessionService = {
  redirectUri: REDIRECT_URI,
  openSession: async startUrl => {
    const result = await openAuthSessionAsync(startUrl, REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
