import {act, screen} from '@testing-library/react-native';

import {
  createHeldFields,
  createMessage,
  createMessages,
} from 'dev/backend/fixtures/messages';
import {openTab, pressButton} from 'dev/testing/interactions';
import {
  BATCH_ROUTE,
  LIST_ROUTE,
  POLL_DURATION_MS,
  UPDATE_ROUTE,
  listArchivedIds,
  renderMail,
} from 'dev/testing/mail';
import {advanceTime} from 'dev/testing/renderApp';
import type {Message} from 'src/apis/generatedApi';
import {queueMessageChange} from 'src/redux/mail/queueThunks';

const RELEASED = {
  intray: 'daily',
  section: 'released',
  heldUntil: null,
} as const;

const createHeldMessage = () =>
  createMessage({id: 'held', ...createHeldFields('daily')});

const renderDaily = async (messages: Message[]) => {
  const app = await renderMail(messages);
  await openTab('Daily');
  return app;
};

const archiveAll = async (optionName: string) => {
  await pressButton('Archive all');
  await pressButton(optionName);
};

describe('Archive all', () => {
  it('clears 60 released messages in two taps', async () => {
    const {backend} = await renderDaily(createMessages(60, RELEASED));

    await archiveAll('Archive 60 emails');

    expect(listArchivedIds(backend)).toHaveLength(60);
  });

  it('restores the batch with one Undo', async () => {
    const {backend} = await renderDaily(createMessages(160, RELEASED));
    await archiveAll('Archive 160 emails');

    await pressButton('Undo');

    expect(listArchivedIds(backend)).toEqual([]);
    expect(screen.getByText('160 unread')).toBeOnTheScreen();
  });

  it('restores the count of unloaded pages on an Undo while offline', async () => {
    const {setOnline} = await renderDaily(createMessages(160, RELEASED));
    await pressButton('Archive all');
    await screen.findByText('Archive 160 emails');
    await setOnline(false);
    await pressButton('Archive 160 emails');

    await pressButton('Undo');

    expect(screen.getByText('160 unread')).toBeOnTheScreen();
  });

  it('offers unloaded pages again while their Undo is queued', async () => {
    const {backend} = await renderDaily(createMessages(160, RELEASED));
    backend.setFault('serverError', {route: BATCH_ROUTE});
    // The emptied list would otherwise load and cache its next page.
    backend.setFault('serverError', {route: LIST_ROUTE});
    await archiveAll('Archive 160 emails');
    await pressButton('Undo');

    await pressButton('Archive all');

    expect(await screen.findByText('Archive 160 emails')).toBeOnTheScreen();
  });

  it('leaves an uncached message whose move is queued', async () => {
    const {backend, getStore} = await renderDaily(
      createMessages(150, RELEASED),
    );
    backend.setFault('serverError', {route: UPDATE_ROUTE});
    await act(
      () =>
        void getStore().dispatch(
          queueMessageChange(['message-140'], {intray: 'now'}),
        ),
    );

    await pressButton('Archive all');

    expect(await screen.findByText('Archive 149 emails')).toBeOnTheScreen();
  });

  it('sends the current version of loaded and unloaded rows', async () => {
    const {backend} = await renderDaily(createMessages(150, RELEASED));
    backend.state.messages.forEach(message => (message.version = 7));

    await archiveAll('Archive 150 emails');

    expect(backend.getRequests(BATCH_ROUTE)).toMatchObject([
      {body: {messages: Array(150).fill({version: 7})}},
    ]);
  });

  it('leaves held mail', async () => {
    const {backend} = await renderDaily([
      ...createMessages(2, RELEASED),
      createHeldMessage(),
    ]);

    await archiveAll('Archive 2 emails');

    expect(listArchivedIds(backend)).toEqual(['message-1', 'message-2']);
  });

  it('leaves mail that is released while the sheet is open', async () => {
    const heldMessage = createHeldMessage();
    const {backend} = await renderDaily([
      ...createMessages(2, RELEASED),
      heldMessage,
    ]);
    await pressButton('Archive all');
    Object.assign(heldMessage, RELEASED);
    await advanceTime(POLL_DURATION_MS);

    await pressButton('Archive 2 emails');

    expect(listArchivedIds(backend)).toEqual(['message-1', 'message-2']);
  });

  it('leaves new mail that the server has and the list has not shown', async () => {
    const {backend} = await renderDaily(createMessages(150, RELEASED));
    backend.state.messages.push(createMessage({id: 'unseen', ...RELEASED}));

    await archiveAll('Archive 150 emails');

    expect(listArchivedIds(backend)).not.toContain('unseen');
  });

  it('archives unloaded pages in batches of at most 1,000', async () => {
    const {backend} = await renderDaily(createMessages(1200, RELEASED));

    await archiveAll('Archive 1,200 emails');

    expect(backend.getRequests(BATCH_ROUTE)).toMatchObject([
      {body: {messages: {length: 1000}}},
      {body: {messages: {length: 200}}},
    ]);
  });

  it('can be limited to the latest release', async () => {
    const {backend} = await renderDaily([
      createMessage({id: 'latest', ...RELEASED}),
      ...createMessages(3, {intray: 'daily'}),
    ]);

    await archiveAll('Only the latest release (1)');

    expect(listArchivedIds(backend)).toEqual(['latest']);
  });

  it('archives the loaded rows while offline', async () => {
    const {setOnline} = await renderDaily(createMessages(150, RELEASED));
    await setOnline(false);

    await archiveAll('Archive 100 emails');

    expect(screen.getByText('50 unread')).toBeOnTheScreen();
  });
});

describe('Release now', () => {
  it('shows the next release and the mail that waits for it', async () => {
    await renderDaily([createHeldMessage()]);

    expect(screen.getByText('Next release at 17:00')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow · 1 email waiting')).toBeOnTheScreen();
  });

  it('releases the held mail', async () => {
    const {backend} = await renderDaily([createHeldMessage()]);

    await pressButton('Release now');

    expect(backend.state.messages).toMatchObject([RELEASED]);
  });

  it('shows the mail as released while offline', async () => {
    const {setOnline} = await renderDaily([createHeldMessage()]);
    await setOnline(false);

    await pressButton('Release now');

    expect(screen.queryByText('Arriving at release')).not.toBeOnTheScreen();
    expect(screen.getByText('1 unread')).toBeOnTheScreen();
  });

  it('is not offered when nothing is held', async () => {
    await renderDaily(createMessages(1, RELEASED));

    expect(
      screen.queryByRole('button', {name: 'Release now'}),
    ).not.toBeOnTheScreen();
  });
});
