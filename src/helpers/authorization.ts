import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

import type {AuthSessionService} from 'src/services/authSession';

type AuthorizationOptions = {
  apiUrl: string;
  authSession: AuthSessionService;
  /** The address that Google preselects. */
  loginHint?: string;
};

/** Computes the S256 challenge of RFC 7636. */
const computeCodeChallenge = async (codeVerifier: string) => {
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    codeVerifier,
    {
      encoding: CryptoEncoding.BASE64,
    },
  );
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
};

/** Runs the OAuth code flow with PKCE. Resolves with null if the user cancels. */
export const requestAuthorization = async ({
  apiUrl,
  authSession,
  loginHint,
}: AuthorizationOptions) => {
  const state = randomUUID();
  // One UUID is shorter than the 43 characters that RFC 7636 requires.
  const codeVerifier = randomUUID() + randomUUID();
  const query = new URLSearchParams({
    redirectUri: authSession.redirectUri,
    codeChallenge: await computeCodeChallenge(codeVerifier),
    state,
    ...(loginHint && {loginHint}),
  });

  const redirectUrl = await authSession.openSession(
    `${apiUrl}/auth/google/start?${query}`,
  );
  if (!redirectUrl) return null;

  const {searchParams} = new URL(redirectUrl);
  const code = searchParams.get('code');
  const error = searchParams.get('error');
  if (error === 'access_denied') return null;
  if (searchParams.get('state') !== state) {
    throw new Error('The state parameter does not match the request.');
  }
  if (!code) {
    throw new Error(`The redirect has no code parameter (error: ${error}).`);
  }
  return {code, codeVerifier};
};
