import {act, screen} from '@testing-library/react-native';

import {createMessage} from 'dev/backend/fixtures/messages';
import {findMessage} from 'dev/backend/routes/messages';
import {pressButton} from 'dev/testing/interactions';
import {type TestApp, advanceTime, renderApp} from 'dev/testing/renderApp';
import type {PushData} from 'src/helpers/pushData';
import {connectionChanged} from 'src/redux/connectionSlice';
import {signedOut} from 'src/redux/sessionSlice';
import type {PushAction} from 'src/services/push';

const BANK_PUSH: PushData = {kind: 'message', messageId: 'bank'};

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
});

const getBankMessage = () => findMessage(app.backend.state, 'bank');
const getPresentedData = () =>
  app.services.push.notifications.map(({data}) => data);

const deliverPush = async (data: PushData) => {
  await act(() => app.services.push.deliverPush(data));
  await advanceTime(100);
};

const respondToPush = async (data: PushData, action: PushAction) => {
  const {push} = app.services;
  await act(
    () => void push.sendResponse(push.presentNotification(data), action),
  );
  await advanceTime(500);
};

describe('a received push', () => {
  it('refreshes the list', async () => {
    app.backend.state.messages.push(
      createMessage({id: 'new', subject: 'Gate change'}),
    );

    await deliverPush({kind: 'message', messageId: 'new'});

    expect(screen.getByText('Gate change')).toBeOnTheScreen();
  });

  it('about a revoked grant opens Reconnect', async () => {
    app.backend.state.account.sortingState = 'reconnectRequired';

    await deliverPush({kind: 'reconnect'});

    expect(
      screen.getByRole('button', {name: 'Reconnect Gmail'}),
    ).toBeOnTheScreen();
  });
});

describe('tapping a push', () => {
  it('opens its message', async () => {
    await respondToPush(BANK_PUSH, 'open');

    expect(
      screen.getByRole('heading', {name: getBankMessage().subject}),
    ).toBeOnTheScreen();
  });

  it('opens its message from a cold start', async () => {
    app.services.push.launchResponse = {action: 'open', data: BANK_PUSH};

    await app.restartApp();

    expect(
      await screen.findByRole('heading', {name: getBankMessage().subject}),
    ).toBeOnTheScreen();
  });

  it.each<[PushData, string]>([
    [{kind: 'summary', messageIds: ['lease']}, 'Now'],
    [{kind: 'release', intray: 'daily'}, 'Daily'],
    [{kind: 'release', intray: 'weekly'}, 'Weekly'],
    [{kind: 'expiryWarning'}, 'Keep your inbox quiet'],
  ])(
    'with data %j opens "%s" from another screen',
    async (data, expectedHeading) => {
      await respondToPush(BANK_PUSH, 'open');

      await respondToPush(data, 'open');

      expect(
        await screen.findByRole('heading', {name: expectedHeading}),
      ).toBeOnTheScreen();
    },
  );
});

describe('a notification action', () => {
  it.each<[PushAction, object]>([
    ['archive', {archived: true}],
    ['moveToDaily', {intray: 'daily'}],
  ])('%s changes the message to %j', async (action, expectedFields) => {
    await respondToPush(BANK_PUSH, action);

    expect(getBankMessage()).toMatchObject(expectedFields);
  });

  it('is queued while offline', async () => {
    await app.setOnline(false);
    await respondToPush(BANK_PUSH, 'archive');
    expect(getBankMessage().archived).toBe(false);

    await app.setOnline(true);
    await advanceTime(500);

    expect(getBankMessage().archived).toBe(true);
  });

  it('is sent although the last request before suspension failed', async () => {
    await app.setAppState('background');
    await act(() => app.getStore().dispatch(connectionChanged(false)));

    await respondToPush(BANK_PUSH, 'archive');

    expect(getBankMessage().archived).toBe(true);
  });

  it('applies to an uncached message from a cold start', async () => {
    app.backend.state.messages.push(createMessage({id: 'new'}));
    app.services.push.launchResponse = {
      action: 'archive',
      data: {kind: 'message', messageId: 'new'},
    };

    await app.restartApp();

    expect(findMessage(app.backend.state, 'new').archived).toBe(true);
  });
});

describe('a notification', () => {
  beforeEach(() => {
    app.services.push.presentNotification(BANK_PUSH);
  });

  it('is dismissed when its message is read in the app', async () => {
    await pressButton(/Harbor Bank/);

    expect(getPresentedData()).toEqual([]);
  });

  it('is dismissed by a silent push, which keeps a summary with other unread mail', async () => {
    const summary: PushData = {kind: 'summary', messageIds: ['bank', 'lease']};
    app.services.push.presentNotification(summary);

    await deliverPush({kind: 'badge', clearedMessageIds: ['bank']});

    expect(getPresentedData()).toEqual([summary]);
  });

  it('is dismissed on return to the app when the silent push was lost', async () => {
    getBankMessage().archived = true;

    await app.reopenApp();

    expect(getPresentedData()).toEqual([]);
  });

  it('stays while its message is unread', async () => {
    await app.reopenApp();

    expect(getPresentedData()).toEqual([BANK_PUSH]);
  });

  it('is dismissed with the badge at sign-out', async () => {
    await act(() => app.getStore().dispatch(signedOut()));

    expect(app.services.push).toMatchObject({notifications: [], badgeCount: 0});
  });
});

describe('the icon badge', () => {
  it('follows the unread count of Now', async () => {
    expect(app.services.push.badgeCount).toBe(3);

    await pressButton(/Harbor Bank/);

    expect(app.services.push.badgeCount).toBe(2);
  });

  it('is corrected on return to the app', async () => {
    app.services.push.badgeCount = 9;

    await app.reopenApp();

    expect(app.services.push.badgeCount).toBe(3);
  });
});
