import {screen} from '@testing-library/react-native';

import {createMessages} from 'dev/backend/fixtures/messages';
import {fillField, pressButton} from 'dev/testing/interactions';
import {LIST_ROUTE, renderMail, scrollToRow, swipeRow} from 'dev/testing/mail';
import {advanceTime, renderApp} from 'dev/testing/renderApp';

const GMAIL_ROUTE = 'GET /gmail/messages';

const typeQuery = (text: string) => fillField('Search mail', text);

const waitForResults = async () => {
  // The first pass ends the debounce; the second delivers the response.
  await advanceTime(200);
  await advanceTime(200);
};

const searchFor = async (text: string) => {
  await pressButton('Search');
  await typeQuery(text);
  await waitForResults();
};

it('marks held mail', async () => {
  await renderApp();

  await searchFor('parcel');

  expect(
    screen.getByRole('button', {
      name: /Your order has shipped.*Waiting in Daily/,
    }),
  ).toBeOnTheScreen();
});

it('finds and marks archived mail, which is not cached', async () => {
  await renderApp();

  await searchFor('lisbon');

  expect(
    screen.getByRole('button', {name: /Your receipt for Lisbon.*Archived/}),
  ).toBeOnTheScreen();
});

it('shows cached matches before the server responds', async () => {
  const {backend} = await renderApp();
  backend.setFault('timeout', {route: LIST_ROUTE});

  await searchFor('statement');

  expect(screen.getByText('January statement')).toBeOnTheScreen();
});

it('sends one request for a burst of keystrokes', async () => {
  const {backend} = await renderApp();
  await pressButton('Search');
  backend.requests.length = 0;

  for (const text of ['l', 'le', 'lease']) {
    await typeQuery(text);
    await advanceTime(50);
  }
  await waitForResults();

  expect(backend.getRequests(LIST_ROUTE).map(request => request.query)).toEqual(
    [{query: 'lease'}],
  );
});

it('sends punctuation as text', async () => {
  const {backend} = await renderApp();

  await searchFor('30% (off &intray=now #');

  expect(backend.getRequests(LIST_ROUTE).at(-1)?.query).toEqual({
    query: '30% (off &intray=now #',
  });
});

it('loads more results near the end of the list', async () => {
  await renderMail(createMessages(80, {archived: true}));
  await searchFor('message');

  await scrollToRow('search', 45);

  expect(screen.getByText('Message 51')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderApp();

  await searchFor('zeppelin');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('offers a retry when the search fails', async () => {
  const {backend} = await renderApp();
  backend.setFault('serverError', {route: LIST_ROUTE, count: 1});
  await searchFor('lisbon');

  await pressButton('Try again');

  expect(screen.getByText('Your receipt for Lisbon')).toBeOnTheScreen();
});

it('warns that cached matches may be incomplete when the search fails', async () => {
  const {backend} = await renderApp();
  backend.setFault('serverError', {route: LIST_ROUTE});

  await searchFor('statement');

  expect(screen.getByText('Some results may be missing')).toBeOnTheScreen();
});

describe('all of Gmail', () => {
  it('reaches older mail', async () => {
    await renderApp();
    await searchFor('lease');

    await pressButton('Search all of Gmail');

    expect(screen.getByText('Signed lease for 12 Alder Row')).toBeOnTheScreen();
  });

  it('is not searched again as the user types', async () => {
    const {backend} = await renderApp();
    await searchFor('lease');
    await pressButton('Search all of Gmail');

    for (const text of ['leases', 'lease']) {
      await typeQuery(text);
      await waitForResults();
    }

    expect(backend.getRequests(GMAIL_ROUTE)).toHaveLength(1);
  });
});

describe('offline', () => {
  it('searches the cached rows, ignoring case, accents and word order', async () => {
    const {setOnline} = await renderApp();
    await setOnline(false);

    await searchFor('CAFE márco');

    expect(screen.getAllByTestId('message-row')).toHaveLength(1);
    expect(screen.getByText('Dinner on Thursday?')).toBeOnTheScreen();
  });

  it('shows more matches near the end of the list', async () => {
    const {setOnline} = await renderMail(createMessages(80));
    await setOnline(false);
    await searchFor('message');

    for (const rowIndex of [10, 30, 70]) await scrollToRow('search', rowIndex);

    expect(screen.getByText('Message 80')).toBeOnTheScreen();
  });

  it('applies pending actions to the results', async () => {
    const {setOnline} = await renderApp();
    await setOnline(false);
    await swipeRow('school', 'right');

    await searchFor('pickup');

    expect(
      screen.getByRole('button', {name: /Early pickup today.*Archived/}),
    ).toBeOnTheScreen();
  });
});
