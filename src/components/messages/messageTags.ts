import type {Message} from 'src/apis/generatedApi';
import {isHeld} from 'src/helpers/messages';
import {INTRAY_NAMES, type Tone} from 'src/theme';

type MessageTag = {label: string; tone: Tone};

/** Says why the message is in its intray. Unsorted mail has no tag. */
export const getRuleTag = (message: Message): MessageTag | undefined => {
  if (message.intray === 'unsorted') return undefined;
  return {
    label: message.moved
      ? 'Moved by you'
      : (message.placedByRuleName ?? 'No rule'),
    tone: isHeld(message) ? 'neutral' : message.intray,
  };
};

/** Says where the message is, for lists that span intrays. */
export const getLocationTag = (message: Message): MessageTag => {
  if (message.archived) return {label: 'Archived', tone: 'neutral'};
  if (message.intray === 'unsorted') return {label: 'Paused', tone: 'warning'};
  const intrayName = INTRAY_NAMES[message.intray];
  return {
    label: isHeld(message) ? `Waiting in ${intrayName}` : intrayName,
    tone: message.intray,
  };
};
