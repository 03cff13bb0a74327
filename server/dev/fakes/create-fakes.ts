import type {AdjustableClock} from '../adjustable-clock.js';
import {FakeExpo} from './expo/fake-expo.js';
import {FakeGmail} from './gmail/fake-gmail.js';
import type {MailboxState} from './gmail/mailbox-state.js';
import {FakeOAuth, type OAuthState} from './google/fake-oauth.js';
import {FakePubSub} from './google/fake-pubsub.js';
import {IdTokenSigner} from './google/id-token-signer.js';
import {Latency} from './latency.js';

/** What the fakes keep across a restart of the dev entry. */
export interface FakesState {
  mailboxes: MailboxState[];
  oauth: OAuthState;
}

export interface FakesOptions {
  clock: AdjustableClock;
  latencyMs?: number;
  state?: FakesState;
}

export type Fakes = ReturnType<typeof createFakes>;

export function createFakes({clock, latencyMs, state}: FakesOptions) {
  const signer = new IdTokenSigner();
  const pubSub = new FakePubSub(clock, signer);
  const gmail = new FakeGmail(clock, pubSub, state?.mailboxes);
  return {
    clock,
    latency: new Latency(latencyMs),
    signer,
    pubSub,
    gmail,
    oauth: new FakeOAuth(clock, signer, gmail, state?.oauth),
    expo: new FakeExpo(clock),
  };
}

export function getFakesState(fakes: Fakes): FakesState {
  return {
    mailboxes: fakes.gmail.listMailboxes().map(mailbox => mailbox.state),
    oauth: fakes.oauth.state,
  };
}
