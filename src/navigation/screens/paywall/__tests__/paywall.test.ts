import {act, screen, userEvent} from '@testing-library/react-native';

import {type Backend, createBackend} from 'dev/backend/createBackend';
import {
  EXPIRED_ACCOUNT_FIELDS,
  PRODUCT_ID,
  SUBSCRIBED_ACCOUNT_FIELDS,
  createSubscription,
} from 'dev/backend/fixtures/subscription';
import {BackendError} from 'dev/backend/routing';
import {devConfig} from 'dev/devConfig';
import {FakeBilling} from 'dev/services/FakeBilling';
import {openTab, pressButton} from 'dev/testing/interactions';
import {advanceTime, renderApp} from 'dev/testing/renderApp';

const PAUSED_TITLE = 'Rules paused — subscribe';

let backend: Backend;
let billing: FakeBilling;

beforeEach(() => {
  backend = createBackend();
  billing = new FakeBilling();
});

const launchApp = () => renderApp({backend, services: {billing}});

const openPaywall = async () => {
  const app = await launchApp();
  await openTab('Settings');
  await pressButton(/Subscription/);
  return app;
};

describe('the offer', () => {
  it.each([
    ['the trial', 'Your free month ends in 12 days.'],
    ['the avoided interruptions', '214 interruptions avoided'],
    ['the price from the store', '$3.99 a month'],
  ])('shows %s', async (_description, expectedText) => {
    await openPaywall();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to the terms and the privacy policy', async () => {
    const {services} = await openPaywall();

    await userEvent.press(screen.getByRole('link', {name: 'Terms'}));
    await userEvent.press(screen.getByRole('link', {name: 'Privacy'}));

    expect(services.browser.openUrl.mock.calls).toEqual([
      [devConfig.termsUrl],
      [devConfig.privacyUrl],
    ]);
  });

  it('can be reloaded after the store was unavailable', async () => {
    billing.isAvailable = false;
    await openPaywall();
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();

    billing.isAvailable = true;
    await pressButton('Try again');

    expect(screen.getByText('$3.99 a month')).toBeOnTheScreen();
  });

  it('is withdrawn while offline', async () => {
    const {setOnline} = await openPaywall();

    await setOnline(false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
  });

  it('is withdrawn when the server cannot verify this store', async () => {
    backend.routes['GET /subscription'] = () => ({
      productId: PRODUCT_ID,
      supportedStores: ['play'],
      subscription: null,
    });

    await openPaywall();

    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  beforeEach(() => {
    Object.assign(backend.state.account, EXPIRED_ACCOUNT_FIELDS);
  });

  it('returns to Rules without the banner', async () => {
    await launchApp();
    await pressButton(new RegExp(PAUSED_TITLE));

    await pressButton('Subscribe');

    expect(
      await screen.findByRole('heading', {name: 'Rules'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText(PAUSED_TITLE)).toBeNull();
  });

  it.each([
    ['pending', 'Payment pending'],
    ['declined', 'The purchase didn’t go through'],
    ['storeUnavailable', 'The store isn’t available'],
  ] as const)('that is %s shows "%s"', async (failure, expectedTitle) => {
    billing.failure = failure;
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('can be started again after it is cancelled', async () => {
    billing.failure = 'cancelled';
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
  });

  it.each([
    [400, 'invalid_receipt', 'This purchase isn’t valid'],
    [409, 'purchase_in_use', 'Another account uses this subscription'],
    [503, 'store_unavailable', 'Couldn’t confirm your purchase yet'],
  ])('stays unfinished after %i %s', async (status, code, expectedTitle) => {
    backend.routes['PUT /subscription'] = () =>
      new BackendError(status, code, code).toResponse();
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(billing.purchases).toMatchObject([{isFinished: false}]);
  });

  it('is verified and finished at launch if it was unfinished', async () => {
    billing.addPurchase();

    await launchApp();
    await advanceTime(500);

    expect(billing.purchases).toMatchObject([{isFinished: true}]);
    expect(screen.queryByText(PAUSED_TITLE)).toBeNull();
  });

  it('is not submitted while its payment is pending', async () => {
    billing.addPurchase({isPending: true});

    await launchApp();

    expect(backend.getRequests('PUT /subscription')).toEqual([]);
  });

  it('is submitted when it completes outside the paywall', async () => {
    await launchApp();

    await act(() => billing.emitPurchase());
    await advanceTime(500);

    expect(backend.state.subscription).toMatchObject({status: 'active'});
  });

  it.each(['Restore purchase', 'Subscribe'])(
    'that is already owned is restored by "%s"',
    async buttonName => {
      billing.addPurchase({isFinished: true});
      billing.failure = 'alreadyOwned';
      await openPaywall();

      await pressButton(buttonName);

      expect(backend.state.subscription).toMatchObject({status: 'active'});
    },
  );

  it('is reported as missing when there is none to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByText('No subscription found')).toBeOnTheScreen();
  });
});

describe('subscription management', () => {
  beforeEach(() => {
    Object.assign(backend.state.account, SUBSCRIBED_ACCOUNT_FIELDS);
  });

  it('opens in the store of the phone', async () => {
    backend.state.subscription = createSubscription();
    await openPaywall();

    await pressButton('Manage subscription');

    expect(billing.hasOpenedManagement).toBe(true);
  });

  it('opens on the web for a purchase from the other store', async () => {
    backend.state.subscription = createSubscription({store: 'play'});
    const {services} = await openPaywall();

    await pressButton('Manage subscription');

    expect(services.browser.openUrl).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});

describe('the trial banner', () => {
  it('counts down in Rules, and not in Now', async () => {
    await launchApp();
    expect(screen.queryByText('Trial ends in 12 days')).toBeNull();

    await openTab('Rules');

    expect(screen.getByText('Trial ends in 12 days')).toBeOnTheScreen();
  });

  it('appears in Now for the last days, with the advice to unmute Gmail', async () => {
    backend.state.account.entitlement.remainingDayCount = 3;

    await launchApp();

    expect(screen.getByText('Trial ends in 3 days')).toBeOnTheScreen();
    expect(screen.getByText(/turn them back on/)).toBeOnTheScreen();
  });
});
