import {DateTime} from 'luxon';

import type {FakeMailbox} from './fake-mailbox.js';
import type {StoredMessage} from './mailbox-state.js';
import {findHeader} from './mime.js';

type MessagePredicate = (message: StoredMessage) => boolean;

const TERM_PATTERN =
  /(?<negation>-)?(?:(?<operator>[a-z\d]+):)?(?:"(?<phrase>[^"]*)"|(?<word>\S+))/g;
const SEARCHED_HEADER_NAMES = ['from', 'to', 'cc', 'subject'];

/** Epoch seconds, or a date that means midnight in Pacific time. */
function parseTimeMs(value: string): number {
  return /^\d+$/.test(value)
    ? Number(value) * 1000
    : DateTime.fromFormat(value, 'yyyy/M/d', {
        zone: 'America/Los_Angeles',
      }).toMillis();
}

function includesInHeader(
  message: StoredMessage,
  headerName: string,
  text: string,
): boolean {
  return (findHeader(message.headers, headerName) ?? '')
    .toLowerCase()
    .includes(text);
}

function createLabelPredicate(
  mailbox: FakeMailbox,
  name: string,
): MessagePredicate {
  const labelName =
    name === 'drafts' || name === 'chats' ? name.slice(0, -1) : name;
  const label = mailbox.labels
    .list()
    .find(candidate => candidate.name.toLowerCase() === labelName);
  return message =>
    name === 'anywhere' ||
    (label !== undefined && message.labelIds.includes(label.id));
}

function createTextPredicate(text: string): MessagePredicate {
  return message =>
    SEARCHED_HEADER_NAMES.some(name => includesInHeader(message, name, text)) ||
    message.bodyText.toLowerCase().includes(text);
}

function createTermPredicate(
  mailbox: FakeMailbox,
  operator: string | undefined,
  value: string,
): MessagePredicate {
  switch (operator) {
    case 'after':
      return message => message.receivedAt.getTime() >= parseTimeMs(value);
    case 'before':
      return message => message.receivedAt.getTime() < parseTimeMs(value);
    case 'in':
    case 'is':
    case 'label':
      return createLabelPredicate(mailbox, value);
    case 'from':
    case 'to':
    case 'cc':
    case 'subject':
      return message => includesInHeader(message, operator, value);
    case 'rfc822msgid':
      return message => includesInHeader(message, 'Message-ID', value);
    default:
      return createTextPredicate(operator ? `${operator}:${value}` : value);
  }
}

/** Applies the filters of `messages.list`. All terms of `q` must match; OR and parentheses are not implemented. */
export function searchMessages(
  mailbox: FakeMailbox,
  filters: {q: string; labelIds: string[]; includeSpamTrash: boolean},
): StoredMessage[] {
  const query = filters.q.toLowerCase();
  const predicates = [...query.matchAll(TERM_PATTERN)].map(
    ({groups = {}}): MessagePredicate => {
      const matchesTerm = createTermPredicate(
        mailbox,
        groups.operator,
        groups.phrase ?? groups.word ?? '',
      );
      return groups.negation ? message => !matchesTerm(message) : matchesTerm;
    },
  );
  predicates.push(message =>
    filters.labelIds.every(labelId => message.labelIds.includes(labelId)),
  );
  if (
    !filters.includeSpamTrash &&
    !/(?:^|\s)in:(?:spam|trash|anywhere)\b/.test(query)
  ) {
    predicates.push(
      ({labelIds}) => !labelIds.includes('SPAM') && !labelIds.includes('TRASH'),
    );
  }
  return mailbox
    .listMessages()
    .filter(message => predicates.every(predicate => predicate(message)));
}
