import {screen, userEvent} from '@testing-library/react-native';

import {createMessages} from 'dev/backend/fixtures/messages';
import {findMessage} from 'dev/backend/routes/messages';
import {openTab, pressButton} from 'dev/testing/interactions';
import {BATCH_ROUTE, POLL_DURATION_MS, renderMail} from 'dev/testing/mail';
import {advanceTime, renderApp} from 'dev/testing/renderApp';

const UNREAD_SUBJECTS = ['Re: Lease renewal', 'Early pickup today'] as const;

const selectRows = async (firstSubject: string, ...otherSubjects: string[]) => {
  await userEvent.longPress(screen.getByText(firstSubject));
  for (const subject of otherSubjects) {
    await userEvent.press(screen.getByText(subject));
  }
};

it('selects with a long press, then with taps', async () => {
  await renderApp();

  await selectRows(...UNREAD_SUBJECTS);

  expect(screen.getByRole('heading', {name: '2 selected'})).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
});

it('archives the selection in one request', async () => {
  const {backend} = await renderApp();
  await selectRows(...UNREAD_SUBJECTS);

  await pressButton('Archive');

  expect(backend.getRequests(BATCH_ROUTE)).toMatchObject([
    {
      body: {
        messages: [{id: 'lease'}, {id: 'school'}],
        changes: {archived: true},
      },
    },
  ]);
});

it('marks the selection as read', async () => {
  await renderApp();
  await selectRows(...UNREAD_SUBJECTS);

  await pressButton('Mark read');

  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

it('marks a selection of read mail as unread', async () => {
  await renderApp();
  await selectRows('Dinner on Thursday?');

  await pressButton('Mark unread');

  expect(screen.getByText('4 unread')).toBeOnTheScreen();
});

it('leaves mail that was already read as it was on Undo', async () => {
  await renderApp();
  await selectRows('Dinner on Thursday?', ...UNREAD_SUBJECTS);
  await pressButton('Mark read');

  await pressButton('Undo');

  expect(screen.getByText('3 unread')).toBeOnTheScreen();
});

it('returns each moved message to its own section with one Undo', async () => {
  const {backend} = await renderApp();
  await openTab('Daily');
  await selectRows('Your hold is ready', 'Your order has shipped');
  await pressButton('Move');
  await pressButton('Now, Straight to your inbox');

  await pressButton('Undo');

  expect(findMessage(backend.state, 'library')).toMatchObject({
    intray: 'daily',
    section: 'released',
  });
  expect(findMessage(backend.state, 'parcel')).toMatchObject({
    intray: 'daily',
    section: 'held',
  });
});

it('deselects a message that leaves the list', async () => {
  const {backend} = await renderApp();
  await selectRows(...UNREAD_SUBJECTS);
  findMessage(backend.state, 'school').intray = 'daily';

  await advanceTime(POLL_DURATION_MS);

  expect(screen.getByRole('heading', {name: '1 selected'})).toBeOnTheScreen();
});

it('ends the selection on a tab change', async () => {
  await renderApp();
  await selectRows(...UNREAD_SUBJECTS);

  await openTab('Daily');
  await openTab('Now');

  expect(screen.getByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('loads the next page after every loaded row is archived', async () => {
  await renderMail(createMessages(150));
  await selectRows('Message 1');
  await pressButton('Select all');

  await pressButton('Archive');

  expect(await screen.findByText('Message 101')).toBeOnTheScreen();
});
