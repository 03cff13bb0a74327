import type {AdjustableClock} from '../adjustable-clock.js';
import {FakeAnalysisModel} from './analysis/fake-analysis-model.js';
import {FakeExpo} from './expo/fake-expo.js';
import {FakeGmail} from './gmail/fake-gmail.js';
import type {MailboxState} from './gmail/mailbox-state.js';
import {FakeOAuth, type OAuthState} from './google/fake-oauth.js';
import {FakePubSub} from './google/fake-pubsub.js';
import {IdTokenSigner} from './google/id-token-signer.js';
import {Latency} from './latency.js';
import {FakeAppStore} from './stores/fake-app-store.js';
import {FakePlay} from './stores/fake-play.js';
import type {FakePurchase} from './stores/fake-store.js';

/** What the fakes keep across a restart of the dev entry. */
export interface FakesState {
  mailboxes: MailboxState[];
  oauth: OAuthState;
  appStorePurchases: FakePurchase[];
  playPurchases: FakePurchase[];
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
    appStore: new FakeAppStore(clock, state?.appStorePurchases),
    play: new FakePlay(clock, pubSub, state?.playPurchases),
    analysisModel: new FakeAnalysisModel(),
  };
}

export function getFakesState(fakes: Fakes): FakesState {
  return {
    mailboxes: fakes.gmail.listMailboxes().map(mailbox => mailbox.state),
    oauth: fakes.oauth.state,
    appStorePurchases: fakes.appStore.listPurchases(),
    playPurchases: fakes.play.listPurchases(),
  };
}
