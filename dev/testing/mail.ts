import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {type Backend, createBackend} from 'dev/backend/createBackend';
import type {Intray, Message} from 'src/apis/generatedApi';
import {listIds} from 'src/helpers/messages';

import {advanceTime, renderApp} from './renderApp';

export const UPDATE_ROUTE = 'PATCH /messages/:id';
export const BATCH_ROUTE = 'POST /messages/batch';
export const LIST_ROUTE = 'GET /messages';

/** Longer than the interval at which a focused intray polls. */
export const POLL_DURATION_MS = 11_000;

/** The row height that FlashList's Jest setup reports. */
const ROW_HEIGHT = 100;

const SWIPE_DISTANCES = {right: 200, left: -200};

/** Renders the app on a backend that has only `messages`. */
export const renderMail = (messages: Message[]) => {
  const backend = createBackend();
  backend.state.messages = messages;
  return renderApp({backend});
};

/** Drags a row horizontally, without releasing it. */
export const dragRow = async (messageId: string, translationX: number) => {
  const gesture = createGestureController(`swipe-${messageId}`);
  await act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({translationX});
  });
  await advanceTime(50);

  const finishDrag = async (outcome: 'end' | 'cancel') => {
    await act(() => gesture[outcome]({translationX}));
    await advanceTime(500);
  };
  return {
    releaseRow: () => finishDrag('end'),
    cancelDrag: () => finishDrag('cancel'),
  };
};

export const swipeRow = async (
  messageId: string,
  direction: keyof typeof SWIPE_DISTANCES,
) => {
  const {releaseRow} = await dragRow(messageId, SWIPE_DISTANCES[direction]);
  await releaseRow();
};

export const withinList = (name: Intray | 'search') =>
  within(screen.getByTestId(`${name}-list`));

export const scrollToRow = async (
  name: Intray | 'search',
  rowIndex: number,
  pauseDurationMs = 500,
) => {
  await fireEvent.scroll(screen.getByTestId(`${name}-list`), {
    nativeEvent: {contentOffset: {x: 0, y: rowIndex * ROW_HEIGHT}},
  });
  await advanceTime(pauseDurationMs);
};

export const listArchivedIds = (backend: Backend) =>
  listIds(backend.state.messages.filter(message => message.archived));

/** Computes the next response for `pathPattern` at once, but delivers it only when the result is called. */
export const deferResponse = (backend: Backend, pathPattern: RegExp) => {
  const {handleRequest} = backend;
  const delivery = Promise.withResolvers<void>();
  let isDeferred = false;

  backend.handleRequest = async request => {
    const response = await handleRequest(request);
    if (!isDeferred && pathPattern.test(request.url)) {
      isDeferred = true;
      await delivery.promise;
    }
    return response;
  };

  return async () => {
    if (!isDeferred) throw new Error(`No request has matched ${pathPattern}.`);
    await act(() => delivery.resolve());
    await advanceTime(100);
  };
};
