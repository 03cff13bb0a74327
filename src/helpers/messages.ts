import type {Intray, Message, MessageSection} from 'src/apis/generatedApi';

const SECTION_INDEXES: Record<MessageSection, number> = {
  paused: 0,
  released: 1,
  held: 2,
  earlier: 3,
};

/** The intray whose list contains the message. Unsorted mail is listed in Now. */
const getListIntray = ({intray}: Message): Intray =>
  intray === 'unsorted' ? 'now' : intray;

export const isListedIn = (message: Message, intray: Intray): boolean =>
  !message.archived && getListIntray(message) === intray;

export const isHeld = (message: Message): boolean =>
  !message.archived && message.section === 'held';

export const isReleasedIn = (message: Message, intray: Intray): boolean =>
  isListedIn(message, intray) && !isHeld(message);

export const getSenderName = ({
  fromName,
  fromAddress,
}: Pick<Message, 'fromName' | 'fromAddress'>): string =>
  fromName || fromAddress || 'Unknown sender';

export const getSubject = ({subject}: Pick<Message, 'subject'>): string =>
  subject || '(no subject)';

/** Compares strings, which is valid because the server formats every time in UTC. */
export const compareNewestFirst = (
  first: Pick<Message, 'receivedAt'>,
  second: Pick<Message, 'receivedAt'>,
): number => {
  if (first.receivedAt === second.receivedAt) return 0;
  return first.receivedAt > second.receivedAt ? -1 : 1;
};

const compareListOrder = (first: Message, second: Message): number =>
  SECTION_INDEXES[first.section] - SECTION_INDEXES[second.section] ||
  compareNewestFirst(first, second);

/** Orders by section, then newest first. Input that is in order costs one pass. */
export const sortInListOrder = (messages: Message[]): Message[] => {
  const isSorted = messages.every(
    (message, index) =>
      compareListOrder(messages[index - 1] ?? message, message) <= 0,
  );
  return isSorted ? messages : [...messages].sort(compareListOrder);
};

export const listIds = (items: readonly {id: string}[]): string[] =>
  items.map(item => item.id);
