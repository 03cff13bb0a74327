import {act, screen} from '@testing-library/react-native';

import type {Backend} from 'dev/backend/createBackend';
import {BackendError} from 'dev/backend/routing';
import {
  UPDATE_ROUTE,
  deferResponse,
  listArchivedIds,
  swipeRow,
} from 'dev/testing/mail';
import {advanceTime, renderApp} from 'dev/testing/renderApp';
import {REQUEST_TIMEOUT_MS} from 'src/apis/baseApi';
import {createNewDraft} from 'src/helpers/drafts';
import {sendDraft} from 'src/redux/drafts/draftThunks';
import {draftSaved} from 'src/redux/drafts/draftsSlice';
import type {AppStore} from 'src/redux/store';

import {selectPendingActions} from '../queueSlice';

const BANK_SUBJECT = 'Confirm a $640 card payment';
const TOTAL_BACKOFF_MS = 15_000;
const DRAFT = createNewDraft('draft-1', 'mailto:jo@team.test');

const listUpdatedIds = (backend: Backend) =>
  backend.getRequests(UPDATE_ROUTE).map(request => request.params.id);

const createErrorResponse = (status: number, code: string) =>
  new BackendError(status, code, 'The test refused the request.').toResponse();

describe('replay', () => {
  it('replays offline actions in order', async () => {
    const {backend, setOnline} = await renderApp();
    await setOnline(false);
    await swipeRow('school', 'right');
    await swipeRow('bank', 'right');

    await setOnline(true);
    await advanceTime(500);

    expect(listUpdatedIds(backend)).toEqual(['school', 'bank']);
  });

  it('sends an action only after the previous one is answered', async () => {
    const {backend} = await renderApp();
    const deliverResponse = deferResponse(backend, /messages\/school/);
    await swipeRow('school', 'right');
    await swipeRow('bank', 'right');
    expect(listUpdatedIds(backend)).toEqual(['school']);

    await deliverResponse();

    expect(listUpdatedIds(backend)).toEqual(['school', 'bank']);
  });

  it('replays an action after a restart', async () => {
    const {backend, setOnline, restartApp} = await renderApp();
    await setOnline(false);
    await swipeRow('bank', 'right');
    await restartApp();

    await setOnline(true);
    await advanceTime(500);

    expect(listArchivedIds(backend)).toContain('bank');
  });

  it('sends the action id as the Idempotency-Key of every attempt', async () => {
    const {backend, getStore} = await renderApp();
    backend.setFault('serverError', {route: UPDATE_ROUTE, count: 1});
    await swipeRow('bank', 'right');
    const [action] = selectPendingActions(getStore().getState());

    await advanceTime(1000);

    const keys = backend
      .getRequests(UPDATE_ROUTE)
      .map(request => request.headers['idempotency-key']);
    expect(action?.id).toBeDefined();
    expect(keys).toEqual([action?.id, action?.id]);
  });
});

describe('attempts', () => {
  it('doubles the delay between attempts', async () => {
    const {backend} = await renderApp();
    backend.setFault('rateLimited', {route: UPDATE_ROUTE});
    await swipeRow('bank', 'right');

    const attemptCounts = [];
    for (const delayMs of [1000, 2000, 4000]) {
      await advanceTime(delayMs);
      attemptCounts.push(backend.getRequests(UPDATE_ROUTE).length);
    }

    expect(attemptCounts).toEqual([2, 3, 4]);
  });

  describe('an action that the server keeps rejecting', () => {
    let backend: Backend;

    beforeEach(async () => {
      ({backend} = await renderApp());
      backend.setFault('serverError', {route: UPDATE_ROUTE});
      await swipeRow('bank', 'right');
      await advanceTime(TOTAL_BACKOFF_MS);
    });

    it('is attempted five times', async () => {
      await advanceTime(60_000);

      expect(backend.getRequests(UPDATE_ROUTE)).toHaveLength(5);
    });

    it('is reported in a toast', () => {
      expect(
        screen.getByText('Couldn’t archive 1 email. Please try again.'),
      ).toBeOnTheScreen();
    });

    it('is rolled back', () => {
      expect(screen.getByText(BANK_SUBJECT)).toBeOnTheScreen();
      expect(screen.getByText('3 unread')).toBeOnTheScreen();
    });
  });

  it('continues with the next action after a dropped one', async () => {
    const {backend} = await renderApp();
    backend.setFault('serverError', {route: UPDATE_ROUTE, count: 5});
    await swipeRow('bank', 'right');
    await swipeRow('school', 'right');

    await advanceTime(TOTAL_BACKOFF_MS);

    expect(listArchivedIds(backend)).toContain('school');
  });

  it.each([
    ['an expired session', () => createErrorResponse(401, 'unauthorized')],
    [
      'a needed reconnect',
      () => createErrorResponse(409, 'reconnect_required'),
    ],
    ['a proxy error', () => new Response('Bad gateway', {status: 502})],
    ['a captive portal', () => new Response('<html>Sign in to Wi-Fi</html>')],
  ])('does not count %s', async (_description, createResponse) => {
    const {backend, getStore} = await renderApp();
    backend.routes[UPDATE_ROUTE] = createResponse;
    backend.setFault('timeout', {route: 'GET /account'});

    await swipeRow('bank', 'right');

    expect(listUpdatedIds(backend)).toEqual(['bank']);
    expect(selectPendingActions(getStore().getState())).toMatchObject([
      {attempts: 0},
    ]);
  });

  it('does not count a timeout', async () => {
    const {backend, getStore} = await renderApp();
    backend.setFault('timeout', {route: UPDATE_ROUTE});
    await swipeRow('bank', 'right');

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(selectPendingActions(getStore().getState())).toMatchObject([
      {attempts: 0},
    ]);
  });
});

describe('sends', () => {
  const queueDraft = (store: AppStore) =>
    act(() => {
      store.dispatch(draftSaved(DRAFT));
      store.dispatch(sendDraft(DRAFT.id));
    });

  it('queues one send for one id', async () => {
    const {getStore, setOnline} = await renderApp();
    await setOnline(false);

    await queueDraft(getStore());
    await queueDraft(getStore());

    expect(selectPendingActions(getStore().getState())).toHaveLength(1);
  });

  it('drops an invalid send after one attempt', async () => {
    const {backend, getStore} = await renderApp();
    backend.routes['POST /send'] = () =>
      createErrorResponse(400, 'validation_failed');

    await queueDraft(getStore());
    await advanceTime(TOTAL_BACKOFF_MS);

    expect(backend.getRequests('POST /send')).toHaveLength(1);
    expect(selectPendingActions(getStore().getState())).toEqual([]);
  });
});
