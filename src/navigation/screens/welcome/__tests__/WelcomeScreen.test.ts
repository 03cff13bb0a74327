import {screen} from '@testing-library/react-native';
import {createHash} from 'node:crypto';

import {AUTHORIZATION_CODES} from 'dev/backend/routes/auth';
import {devConfig} from 'dev/devConfig';
import {pressButton} from 'dev/testing/interactions';
import {renderApp} from 'dev/testing/renderApp';
import {createRedirect} from 'dev/testing/testAuthSession';
import type {SignInRequest} from 'src/apis/generatedApi';

const renderWelcome = () => renderApp({signedIn: false});

const connectWithRedirect = async (parameters: Record<string, string>) => {
  const app = await renderWelcome();
  app.services.authSession.openSession.mockImplementationOnce(
    createRedirect(parameters),
  );
  await pressButton('Connect Gmail');
  return app;
};

it('says what the server stores before Gmail is connected', async () => {
  await renderWelcome();

  expect(
    screen.getByText(/stores senders, subjects and previews/),
  ).toBeOnTheScreen();
});

it('opens the privacy policy in the in-app browser', async () => {
  const {services, user} = await renderWelcome();

  await user.press(screen.getByRole('link', {name: 'Privacy'}));

  expect(services.browser.openUrl).toHaveBeenCalledWith(devConfig.privacyUrl);
});

it('opens Setup for a new account', async () => {
  const {backend} = await renderWelcome();
  backend.state.account.setupCompleted = false;

  await pressButton('Connect Gmail');

  expect(
    await screen.findByText('When should the rest arrive?'),
  ).toBeOnTheScreen();
});

it('opens Now for a returning account', async () => {
  await renderWelcome();

  await pressButton('Connect Gmail');

  expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('sends the verifier of the PKCE challenge', async () => {
  const {backend, services} = await connectWithRedirect({
    code: AUTHORIZATION_CODES.granted,
  });

  const {codeVerifier} = backend.getRequests('POST /auth/google')[0]
    ?.body as SignInRequest;
  const expectedChallenge = createHash('sha256')
    .update(codeVerifier)
    .digest('base64url');
  expect(services.authSession.openSession).toHaveBeenCalledWith(
    expect.stringContaining(`codeChallenge=${expectedChallenge}&`),
  );
});

it('shows a toast when the user closes the browser', async () => {
  const {services} = await renderWelcome();
  services.authSession.openSession.mockResolvedValueOnce(null);

  await pressButton('Connect Gmail');

  expect(screen.getByText(/Sign-in cancelled/)).toBeOnTheScreen();
});

it('shows a toast when the user cancels on the consent page', async () => {
  await connectWithRedirect({error: 'access_denied'});

  expect(screen.getByText(/Sign-in cancelled/)).toBeOnTheScreen();
});

it('explains a declined mail scope', async () => {
  await connectWithRedirect({code: AUTHORIZATION_CODES.scopeDeclined});

  expect(screen.getByText('Mail access is required')).toBeOnTheScreen();
});

it('signs in on a retry after a declined scope', async () => {
  await connectWithRedirect({code: AUTHORIZATION_CODES.scopeDeclined});

  await pressButton('Try again');

  expect(await screen.findByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('does not exchange a code that arrives with another state', async () => {
  const {backend} = await connectWithRedirect({
    code: AUTHORIZATION_CODES.granted,
    state: 'other',
  });

  expect(backend.getRequests('POST /auth/google')).toEqual([]);
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

it('says so when there is no connection', async () => {
  const {setOnline} = await renderWelcome();
  await setOnline(false);

  await pressButton('Connect Gmail');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
