import {act, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import type {RefreshControlProps} from 'react-native';

import {createBackend} from 'dev/backend/createBackend';
import {createMessage, createMessages} from 'dev/backend/fixtures/messages';
import {openTab, pressButton} from 'dev/testing/interactions';
import {
  LIST_ROUTE,
  POLL_DURATION_MS,
  renderMail,
  scrollToRow,
  withinList,
} from 'dev/testing/mail';
import {advanceTime, renderApp} from 'dev/testing/renderApp';
import type {Intray} from 'src/apis/generatedApi';

const NEW_MESSAGE = {id: 'new', subject: 'Just arrived'};

const listSectionTitles = (intray: Intray) =>
  withinList(intray)
    .queryAllByRole('heading')
    .flatMap(heading => heading.children);

const pullToRefresh = async () => {
  const refreshControl = screen.getByTestId('now-list').props
    .refreshControl as ReactElement<RefreshControlProps>;
  await act(() => refreshControl.props.onRefresh?.());
  await advanceTime(500);
};

const renderWithListFault = (kind: 'timeout' | 'serverError') => {
  const backend = createBackend();
  backend.setFault(kind, {route: LIST_ROUTE});
  return renderApp({backend});
};

const renderDuringImport = () => {
  const backend = createBackend();
  backend.state.account.importProgress = {
    importedCount: 120,
    totalCount: 1400,
    isComplete: false,
  };
  return renderApp({backend});
};

describe('rows', () => {
  it('announces the state, sender, subject, time, rule and snippet', async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 9, 41));
    await renderApp();

    const name =
      'Unread, Harbor Bank, 09:38, Confirm a $640 card payment, Was this you at Alder Cycles?, Bank';
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  it('lists a message without a sender or a subject', async () => {
    await renderMail([
      createMessage({fromName: '', fromAddress: '', subject: ''}),
    ]);

    expect(
      screen.getByRole('button', {name: /Unknown sender, .+, \(no subject\)/}),
    ).toBeOnTheScreen();
  });

  it('updates the time of a row when the app is reopened the next day', async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 9, 41));
    const {setAppState} = await renderMail([createMessage()]);
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 12, 8, 0));

    await setAppState('active');

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  it('lists held mail after the latest release', async () => {
    await renderApp();

    await openTab('Daily');

    expect(listSectionTitles('daily')).toEqual([
      'Latest release',
      'Arriving at release',
    ]);
  });

  it('lists unsorted mail at the top of Now', async () => {
    await renderMail([
      createMessage({id: 'sorted'}),
      ...createMessages(1, {intray: 'unsorted', section: 'paused'}),
    ]);

    expect(listSectionTitles('now')).toEqual(['Paused', 'Earlier']);
  });

  it('has no section in Now while all of its mail is sorted', async () => {
    await renderApp();

    expect(listSectionTitles('now')).toEqual([]);
  });
});

describe('states', () => {
  it('shows skeleton rows until the first response', async () => {
    await renderWithListFault('timeout');

    expect(
      withinList('now').getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it('says that an intray is empty', async () => {
    await renderMail([]);

    expect(
      screen.getByText('Mail that needs you lands in Now.'),
    ).toBeOnTheScreen();
  });

  it('offers a retry when the first load fails', async () => {
    const {backend} = await renderWithListFault('serverError');
    backend.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('Early pickup today')).toBeOnTheScreen();
  });

  it('keeps the rows and warns when a refresh fails', async () => {
    const {backend} = await renderApp();
    backend.setFault('serverError', {route: LIST_ROUTE});

    await advanceTime(POLL_DURATION_MS);

    expect(screen.getByText('Couldn’t update this list')).toBeOnTheScreen();
    expect(screen.getByText('Early pickup today')).toBeOnTheScreen();
  });

  it('shows the time of the last sync while offline', async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 9, 12));
    const {setOnline} = await renderApp();

    await setOnline(false);
    await advanceTime(120_000);

    expect(screen.getByText('Offline, last synced 09:12')).toBeOnTheScreen();
  });

  it('shows the progress of the import', async () => {
    await renderDuringImport();

    expect(screen.getByText('120 of 1,400')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('syncs the mailbox on pull to refresh', async () => {
    const {backend} = await renderApp();
    backend.routes['POST /account/sync'] = ({state}) => {
      state.messages.push(createMessage(NEW_MESSAGE));
      return state.account;
    };

    await pullToRefresh();

    expect(screen.getByText(NEW_MESSAGE.subject)).toBeOnTheScreen();
  });

  it('refreshes an intray when it gains focus', async () => {
    const {backend} = await renderApp();
    backend.state.messages.push(
      createMessage({...NEW_MESSAGE, intray: 'daily'}),
    );

    await openTab('Daily');

    expect(screen.getByText(NEW_MESSAGE.subject)).toBeOnTheScreen();
  });

  it('polls while it is open', async () => {
    const {backend} = await renderApp();
    backend.state.messages.push(createMessage(NEW_MESSAGE));

    await advanceTime(POLL_DURATION_MS);

    expect(screen.getByText(NEW_MESSAGE.subject)).toBeOnTheScreen();
  });

  it('polls every second during the import', async () => {
    const {backend} = await renderDuringImport();
    backend.state.messages.push(createMessage(NEW_MESSAGE));

    await advanceTime(1000);

    expect(screen.getByText(NEW_MESSAGE.subject)).toBeOnTheScreen();
  });

  it('does not poll in the background', async () => {
    const {backend, setAppState} = await renderApp();
    await setAppState('background');
    backend.requests.length = 0;

    await advanceTime(POLL_DURATION_MS);

    expect(backend.getRequests(LIST_ROUTE)).toEqual([]);
  });
});

describe('paging', () => {
  it('loads the next page near the end of the list', async () => {
    await renderMail(createMessages(150));

    await scrollToRow('now', 95);

    expect(screen.getByText('Message 101')).toBeOnTheScreen();
  });

  it('offers a retry when the next page fails', async () => {
    const {backend} = await renderMail(createMessages(150));
    backend.setFault('serverError', {route: LIST_ROUTE, count: 1});
    await scrollToRow('now', 95);

    await pressButton('Load more');

    expect(screen.getByText('Message 101')).toBeOnTheScreen();
  });
});
