import {act, screen} from '@testing-library/react-native';

import {createMessages} from 'dev/backend/fixtures/messages';
import {openTab} from 'dev/testing/interactions';
import {renderMail, scrollToRow, swipeRow} from 'dev/testing/mail';
import {
  advanceTime,
  readPersistedState,
  renderApp,
} from 'dev/testing/renderApp';
import {listIds} from 'src/helpers/messages';
import {INTRAYS} from 'src/theme';

import {queueMessageChange} from '../queueThunks';

it('shows cached rows and counts on a cold start, before any response', async () => {
  const {backend, restartApp} = await renderApp();
  backend.setFault('timeout');

  await restartApp();

  expect(screen.getByText('Early pickup today')).toBeOnTheScreen();
  expect(screen.getByText('3 unread')).toBeOnTheScreen();
});

it('applies pending actions after a cold start', async () => {
  const {setOnline, restartApp} = await renderApp();
  await setOnline(false);
  await swipeRow('school', 'right');

  await restartApp();

  expect(screen.queryByText('Early pickup today')).not.toBeOnTheScreen();
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});

it('stores a row from a later page that was moved to another intray offline', async () => {
  const {getStore, setOnline, restartApp} = await renderMail(
    createMessages(200),
  );
  await scrollToRow('now', 95);
  await setOnline(false);
  await act(() =>
    getStore().dispatch(
      queueMessageChange(['message-150'], {intray: 'weekly'}),
    ),
  );

  await restartApp();
  await openTab('Weekly');

  expect(screen.getByText('Message 150')).toBeOnTheScreen();
});

it('stores under 300 KB of rows, however long their subjects', async () => {
  const messages = INTRAYS.flatMap(intray =>
    createMessages(100, {intray, subject: '長'.repeat(1000)}).map(message => ({
      ...message,
      id: `${intray}-${message.id}`,
    })),
  );
  await renderMail(messages);
  await advanceTime(500);

  const storedState = await readPersistedState();

  expect(storedState).toContain('weekly-message-1');
  expect(Buffer.byteLength(storedState)).toBeLessThan(300_000);
});

it('refuses a change while the queue is full', async () => {
  const {getStore, setOnline} = await renderApp();
  await setOnline(false);
  await act(() =>
    getStore().dispatch(
      queueMessageChange(listIds(createMessages(7000)), {archived: true}),
    ),
  );

  await swipeRow('school', 'right');

  expect(screen.getByText(/^Too many changes are waiting/)).toBeOnTheScreen();
  expect(screen.getByText('Early pickup today')).toBeOnTheScreen();
});
