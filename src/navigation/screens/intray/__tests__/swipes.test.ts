import {fireEvent, screen} from '@testing-library/react-native';
import {impactAsync} from 'expo-haptics';

import {createMessage} from 'dev/backend/fixtures/messages';
import {findMessage} from 'dev/backend/routes/messages';
import {openTab, pressButton} from 'dev/testing/interactions';
import {
  UPDATE_ROUTE,
  dragRow,
  listArchivedIds,
  renderMail,
  swipeRow,
} from 'dev/testing/mail';
import {advanceTime, renderApp} from 'dev/testing/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
}));

const SUBJECT = 'Early pickup today';

const performAccessibilityAction = async (actionName: string) => {
  await fireEvent(
    screen.getByRole('button', {name: new RegExp(SUBJECT)}),
    'accessibilityAction',
    {nativeEvent: {actionName}},
  );
  await advanceTime(500);
};

const moveToWeekly = async (messageId: string) => {
  await swipeRow(messageId, 'left');
  await pressButton(/^Weekly, .* at 17:00$/);
};

describe('archiving', () => {
  it('archives a row that is swiped right', async () => {
    const {backend} = await renderApp();

    await swipeRow('school', 'right');

    expect(screen.queryByText(SUBJECT)).not.toBeOnTheScreen();
    expect(listArchivedIds(backend)).toContain('school');
  });

  it('removes the row before the server responds', async () => {
    const {backend} = await renderApp();
    backend.setFault('timeout');

    await swipeRow('school', 'right');

    expect(screen.queryByText(SUBJECT)).not.toBeOnTheScreen();
  });

  it('restores the row on Undo', async () => {
    const {backend} = await renderApp();
    await swipeRow('school', 'right');

    await pressButton('Undo');

    expect(screen.getByText(SUBJECT)).toBeOnTheScreen();
    expect(listArchivedIds(backend)).not.toContain('school');
  });

  it('sends the version with the archive and with its undo', async () => {
    const {backend} = await renderMail([
      createMessage({id: 'versioned', version: 3}),
    ]);

    await swipeRow('versioned', 'right');
    await pressButton('Undo');

    expect(
      backend.getRequests(UPDATE_ROUTE).map(request => request.body),
    ).toEqual([
      {archived: true, version: 3},
      {archived: false, version: 3},
    ]);
  });
});

describe('the gesture', () => {
  it('does nothing short of the threshold', async () => {
    await renderApp();

    const {releaseRow} = await dragRow('school', 60);
    await releaseRow();

    expect(screen.getByText(SUBJECT)).toBeOnTheScreen();
    expect(impactAsync).not.toHaveBeenCalled();
  });

  it('plays a haptic at the threshold', async () => {
    await renderApp();

    await dragRow('school', 120);

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('does nothing when the system cancels it', async () => {
    await renderApp();

    const {cancelDrag} = await dragRow('school', 200);
    await cancelDrag();

    expect(screen.getByText(SUBJECT)).toBeOnTheScreen();
  });

  it('has a screen-reader action that archives', async () => {
    const {backend} = await renderApp();

    await performAccessibilityAction('archive');

    expect(listArchivedIds(backend)).toContain('school');
  });

  it('has a screen-reader action that opens the move sheet', async () => {
    await renderApp();

    await performAccessibilityAction('move');

    expect(screen.getByText(`Oakfield School · ${SUBJECT}`)).toBeOnTheScreen();
  });
});

describe('moving', () => {
  it('moves a row that is swiped left to the chosen intray', async () => {
    const {backend} = await renderApp();

    await moveToWeekly('school');

    expect(screen.queryByText(SUBJECT)).not.toBeOnTheScreen();
    expect(findMessage(backend.state, 'school').intray).toBe('weekly');
  });

  it('shows an offline move as held in its new intray', async () => {
    const {setOnline} = await renderApp();
    await setOnline(false);
    await moveToWeekly('school');

    await openTab('Weekly');

    expect(
      screen.getByRole('button', {
        name: /^Waiting for release, Oakfield School, .*Moved by you/,
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/2 emails waiting/)).toBeOnTheScreen();
  });

  it('offers a rule for the sender', async () => {
    await renderApp();
    await moveToWeekly('school');

    await pressButton('Always do this for Oakfield School');

    expect(screen.getByDisplayValue('office@oakfield.test')).toBeOnTheScreen();
  });

  it('returns released mail to its release on Undo, without a new hold', async () => {
    const {backend} = await renderApp();
    await openTab('Daily');
    await moveToWeekly('library');

    await pressButton('Undo');

    expect(backend.getRequests(UPDATE_ROUTE).at(-1)?.body).toEqual({
      intray: 'daily',
      section: 'released',
      archived: false,
      version: 0,
    });
  });

  it('sends nothing when the current intray is chosen', async () => {
    const {backend} = await renderApp();
    await swipeRow('school', 'left');

    await pressButton('Now, Straight to your inbox, selected');

    expect(backend.getRequests(UPDATE_ROUTE)).toEqual([]);
  });
});
