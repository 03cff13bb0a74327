import type {
  Intray,
  IntraySummaries,
  Message,
  MessageChanges,
  MessagePage,
  ReleasedMessages,
  UpdateMessageRequest,
  UpdateMessagesRequest,
  UpdatedMessages,
} from 'src/apis/generatedApi';
import {
  compareNewestFirst,
  isHeld,
  isListedIn,
  isReleasedIn,
  listIds,
  sortInListOrder,
} from 'src/helpers/messages';
import {searchMessages} from 'src/helpers/search';
import {countMessages} from 'src/redux/mail/countChanges';

import {
  createHeldFields,
  createOldMessage,
  getNextReleaseTime,
} from '../fixtures/messages';
import {BackendError, type RouteRequest, type Routes} from '../routing';
import type {BackendState} from '../state';

const DEFAULT_PAGE_SIZE = 50;

export const findMessage = (
  state: BackendState,
  id: string | undefined,
): Message => {
  const message = state.messages.find(candidate => candidate.id === id);
  if (!message) {
    throw new BackendError(
      404,
      'message_not_found',
      `Message ${id} does not exist.`,
    );
  }
  return message;
};

const searchNewestFirst = (messages: Message[], query: string) =>
  searchMessages(messages, query).sort(compareNewestFirst);

const filterMessages = ({
  state: {messages},
  query,
}: RouteRequest): Message[] => {
  if (query.query) return searchNewestFirst(messages, query.query);
  if (query.held) return messages.filter(isHeld);
  return sortInListOrder(
    messages.filter(message => isListedIn(message, query.intray as Intray)),
  );
};

/** The cursor is the id of the page's first row. */
const listMessages = (request: RouteRequest): MessagePage => {
  const messages = filterMessages(request);
  const startIndex = Math.max(
    0,
    messages.findIndex(({id}) => id === request.query.cursor),
  );
  const endIndex =
    startIndex + Number(request.query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: messages.slice(startIndex, endIndex),
    nextCursor: messages[endIndex]?.id ?? null,
  };
};

const getMoveFields = ({
  intray,
  section = 'held',
}: MessageChanges): Partial<Message> => {
  if (!intray) return {};
  const startsHold =
    section === 'held' && (intray === 'daily' || intray === 'weekly');
  return startsHold
    ? createHeldFields(intray)
    : {section: 'earlier', heldUntil: null};
};

const updateMessage = (message: Message, changes: MessageChanges): Message =>
  Object.assign(
    message,
    getMoveFields(changes),
    changes,
    changes.intray && {moved: !changes.section},
  );

export const messageRoutes: Routes = {
  'GET /messages': listMessages,

  'GET /gmail/messages': ({state, query}): MessagePage => {
    const oldMessage = createOldMessage();
    if (!listIds(state.messages).includes(oldMessage.id)) {
      state.messages.push(oldMessage);
    }
    return {
      items: searchNewestFirst(state.messages, query.query ?? ''),
      nextCursor: null,
    };
  },

  'PATCH /messages/:id': ({
    state,
    params,
    body,
  }: RouteRequest<UpdateMessageRequest>): Message =>
    updateMessage(findMessage(state, params.id), body),

  'POST /messages/batch': ({
    state,
    body,
  }: RouteRequest<UpdateMessagesRequest>): UpdatedMessages => {
    const ids = new Set(listIds(body.messages));
    return {
      items: state.messages
        .filter(({id}) => ids.has(id))
        .map(message => updateMessage(message, body.changes)),
    };
  },

  'GET /intrays': ({state: {messages}}): IntraySummaries => ({
    now: {...countMessages(messages, 'now'), nextReleaseAt: null},
    daily: {
      ...countMessages(messages, 'daily'),
      nextReleaseAt: getNextReleaseTime('daily'),
    },
    weekly: {
      ...countMessages(messages, 'weekly'),
      nextReleaseAt: getNextReleaseTime('weekly'),
    },
  }),

  'GET /intrays/:intray/released-references': ({
    state,
    params,
  }): ReleasedMessages => ({
    items: state.messages
      .filter(message => isReleasedIn(message, params.intray as Intray))
      .map(({id, receivedAt, unread, version, section}) => ({
        id,
        receivedAt,
        unread,
        version,
        section,
      })),
  }),

  'POST /intrays/:intray/release': ({state, params}) => {
    state.messages
      .filter(message => message.intray === params.intray && isHeld(message))
      .forEach(message =>
        Object.assign(message, {section: 'released', heldUntil: null}),
      );
  },
};
