import {deserialize, serialize} from 'node:v8';
import {expect, it} from 'vitest';

import {AdjustableClock} from '../../adjustable-clock.js';
import {createFakes, getFakesState} from '../create-fakes.js';

const clock = new AdjustableClock();

function createConsent() {
  const fakes = createFakes({clock});
  const {emailAddress} = fakes.gmail.createMailbox({
    emailAddress: 'sam@mailbox.test',
  });
  return {fakes, oauth: fakes.oauth, ...fakes.oauth.grantConsent(emailAddress)};
}

it('refuses a code with the wrong PKCE verifier', () => {
  const {oauth, code} = createConsent();

  expect(oauth.exchangeCode(code, 'another-verifier')).toBeNull();
});

it('accepts a code only once', () => {
  const {oauth, code, codeVerifier} = createConsent();

  expect(oauth.exchangeCode(code, codeVerifier)).not.toBeNull();
  expect(oauth.exchangeCode(code, codeVerifier)).toBeNull();
});

it('ends the refresh token when the access token is revoked', () => {
  const {oauth, code, codeVerifier} = createConsent();
  const tokens = oauth.exchangeCode(code, codeVerifier);

  expect(oauth.revokeToken(tokens?.access_token ?? '')).toBe(true);

  expect(oauth.refreshAccessToken(tokens?.refresh_token ?? '')).toBeNull();
});

it('keeps a refresh token valid after its state is saved and restored', () => {
  const {fakes, oauth, code, codeVerifier} = createConsent();
  const tokens = oauth.exchangeCode(code, codeVerifier);

  const restoredFakes = createFakes({
    clock,
    state: deserialize(serialize(getFakesState(fakes))),
  });

  expect(
    restoredFakes.oauth.refreshAccessToken(tokens?.refresh_token ?? ''),
  ).not.toBeNull();
});
