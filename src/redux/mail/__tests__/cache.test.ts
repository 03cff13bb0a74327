import {act, screen} from '@testing-library/react-native';

import {createMessage, createMessages} from 'dev/backend/fixtures/messages';
import {findMessage} from 'dev/backend/routes/messages';
import {
  LIST_ROUTE,
  POLL_DURATION_MS,
  deferResponse,
  renderMail,
  scrollToRow,
  swipeRow,
} from 'dev/testing/mail';
import {advanceTime, renderApp} from 'dev/testing/renderApp';
import {listIds} from 'src/helpers/messages';
import {signedOut} from 'src/redux/sessionSlice';
import type {AppStore} from 'src/redux/store';

import type {MessageChange} from '../commands';
import {mailRefreshRequested} from '../loadSlice';
import {queueMessageChange} from '../queueThunks';
import {
  selectCachedMessages,
  selectIntrayMessages,
  selectMessage,
} from '../selectors';

const getNowMessages = (store: AppStore) =>
  selectIntrayMessages(store.getState(), 'now');

const refreshMail = async (store: AppStore) => {
  await act(() => store.dispatch(mailRefreshRequested()));
  await advanceTime(100);
};

const changeMessage = async (
  store: AppStore,
  id: string,
  change: MessageChange,
) => {
  await act(() => store.dispatch(queueMessageChange([id], change)));
  await advanceTime(100);
};

const renderTwoOfThreePages = async () => {
  const app = await renderMail(createMessages(300));
  await scrollToRow('now', 95);
  return app;
};

describe('a response that overlaps an action', () => {
  it('does not bring an archived row back', async () => {
    const {backend, getStore} = await renderApp();
    const deliverStaleList = deferResponse(backend, /intray=now/);
    await refreshMail(getStore());
    await swipeRow('bank', 'right');

    await deliverStaleList();

    expect(listIds(getNowMessages(getStore()))).toEqual([
      'lease',
      'school',
      'dinner',
      'budget',
    ]);
  });

  it('does not remove a row that was moved in', async () => {
    const {backend, getStore} = await renderApp();
    const deliverStaleList = deferResponse(backend, /intray=now/);
    await refreshMail(getStore());
    await changeMessage(getStore(), 'parcel', {intray: 'now'});

    await deliverStaleList();

    expect(screen.getByText('Your order has shipped')).toBeOnTheScreen();
  });

  it('does not restore the previous count', async () => {
    const {backend, getStore} = await renderApp();
    const deliverStaleCounts = deferResponse(backend, /intrays$/);
    await refreshMail(getStore());
    await swipeRow('bank', 'right');
    backend.setFault('timeout', {route: 'GET /intrays'});

    await deliverStaleCounts();

    expect(screen.getByText('2 unread')).toBeOnTheScreen();
  });

  it('does not count an unconfirmed action twice', async () => {
    const {backend, getStore} = await renderApp();
    deferResponse(backend, /messages\/bank$/);
    await swipeRow('bank', 'right');

    await refreshMail(getStore());

    expect(screen.getByText('2 unread')).toBeOnTheScreen();
  });
});

describe('row identity', () => {
  it('is kept by a refresh that changes nothing', async () => {
    const {getStore} = await renderApp();
    const messages = getNowMessages(getStore());

    await refreshMail(getStore());

    expect(getNowMessages(getStore())).toBe(messages);
  });

  it('is kept for a row with a pending action when another row changes', async () => {
    const {getStore, setOnline} = await renderApp();
    await setOnline(false);
    await changeMessage(getStore(), 'lease', {unread: false});
    const message = selectMessage(getStore().getState(), 'lease');

    await changeMessage(getStore(), 'bank', {archived: true});

    expect(message?.unread).toBe(false);
    expect(selectMessage(getStore().getState(), 'lease')).toBe(message);
  });
});

describe('a list of several pages', () => {
  it('keeps its pages through a refresh, without a gap', async () => {
    const {backend, getStore} = await renderTwoOfThreePages();
    backend.state.messages.unshift(createMessage({id: 'new'}));

    await refreshMail(getStore());

    expect(listIds(getNowMessages(getStore()))).toEqual(
      listIds(backend.state.messages.slice(0, 200)),
    );
  });

  it('polls only its first page while nothing changes', async () => {
    const {backend} = await renderTwoOfThreePages();
    backend.requests.length = 0;

    await advanceTime(POLL_DURATION_MS);

    expect(
      backend.getRequests(LIST_ROUTE).map(request => request.query),
    ).toEqual([{intray: 'now', limit: '100'}]);
  });

  it('notices that a message on a later page was archived in Gmail', async () => {
    const {backend, getStore} = await renderTwoOfThreePages();
    expect(listIds(getNowMessages(getStore()))).toContain('message-150');
    findMessage(backend.state, 'message-150').archived = true;

    await advanceTime(POLL_DURATION_MS);

    expect(listIds(getNowMessages(getStore()))).not.toContain('message-150');
  });
});

it('lists a row in the section that a pending move gives it', async () => {
  const {getStore, setOnline} = await renderMail(
    createMessages(2, {intray: 'daily', section: 'earlier'}),
  );
  await setOnline(false);
  await changeMessage(getStore(), 'message-2', {intray: 'now'});

  await changeMessage(getStore(), 'message-2', {intray: 'daily'});

  expect(selectIntrayMessages(getStore().getState(), 'daily')).toMatchObject([
    {id: 'message-2', section: 'held'},
    {id: 'message-1', section: 'earlier'},
  ]);
});

it('discards a response that arrives after sign-out', async () => {
  const {backend, getStore} = await renderApp();
  const deliverList = deferResponse(backend, /intray=now/);
  await refreshMail(getStore());
  await act(() => getStore().dispatch(signedOut()));

  await deliverList();

  expect(selectCachedMessages(getStore().getState())).toEqual([]);
});
