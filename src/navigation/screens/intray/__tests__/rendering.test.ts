import {act, screen} from '@testing-library/react-native';

import {createMessages} from 'dev/backend/fixtures/messages';
import {
  POLL_DURATION_MS,
  renderMail,
  scrollToRow,
  swipeRow,
} from 'dev/testing/mail';
import {advanceTime, renderApp} from 'dev/testing/renderApp';
import * as messageTags from 'src/components/messages/messageTags';
import {nextPageRequested} from 'src/redux/mail/loadSlice';
import {selectIntrayMessages} from 'src/redux/mail/selectors';

const PAGE_SIZE = 100;
const FRAME_DURATION_MS = 16;

// A row computes its tag once in each render.
const tagSpy = jest.spyOn(messageTags, 'getRuleTag');

const takeRenderedIds = () => {
  const ids = tagSpy.mock.calls.map(([message]) => message.id);
  tagSpy.mockClear();
  return ids;
};

const renderAllPages = async (rowCount: number) => {
  const {getStore} = await renderMail(createMessages(rowCount));
  for (let pageIndex = 1; pageIndex < rowCount / PAGE_SIZE; pageIndex += 1) {
    await act(() => getStore().dispatch(nextPageRequested('now')));
    await advanceTime(10);
  }
  return {getStore};
};

it('mounts at most 40 of 5,000 loaded rows', async () => {
  const {getStore} = await renderAllPages(5000);

  await scrollToRow('now', 2500);

  expect(selectIntrayMessages(getStore().getState(), 'now')).toHaveLength(5000);
  expect(screen.getAllByTestId('message-row').length).toBeLessThanOrEqual(40);
});

it('mounts at most 40 rows while the scroll bar is dragged', async () => {
  await renderAllPages(500);

  for (const rowIndex of [50, 100, 150, 200, 250]) {
    await scrollToRow('now', rowIndex, FRAME_DURATION_MS);
  }

  expect(screen.getByText('Message 252')).toBeOnTheScreen();
  expect(screen.getAllByTestId('message-row').length).toBeLessThanOrEqual(40);
});

it('re-renders no other row when one is archived', async () => {
  await renderApp();
  expect(takeRenderedIds()).toContain('lease');

  await swipeRow('bank', 'right');

  expect(takeRenderedIds()).toEqual([]);
});

it('re-renders no row when a poll finds no change', async () => {
  await renderApp();
  expect(takeRenderedIds()).toContain('lease');

  await advanceTime(POLL_DURATION_MS);

  expect(takeRenderedIds()).toEqual([]);
});
