import {AUTHORIZATION_CODES} from 'dev/backend/routes/auth';

/** Builds an `openSession` that returns the request's state with `parameters`. */
export const createRedirect =
  (parameters: Record<string, string>) =>
  (startUrl: string): Promise<string | null> => {
    const state = new URL(startUrl).searchParams.get('state') ?? '';
    return Promise.resolve(
      `stillpost://auth?${new URLSearchParams({state, ...parameters})}`,
    );
  };

export const createTestAuthSession = () => ({
  redirectUri: 'stillpost://auth',
  openSession: jest.fn(createRedirect({code: AUTHORIZATION_CODES.granted})),
});
