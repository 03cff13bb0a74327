import type {TriageLabelIds} from '../accounts/account.entity.js';
import type {LabelModification} from '../gmail/gmail.types.js';
import {INBOX, UNREAD} from '../gmail/system-labels.js';
import type {Message} from '../messages/message.entity.js';

/** The columns that decide a message's labels. */
export const LABEL_STATE_COLUMNS = [
  'id',
  'intray',
  'labelled',
  'unread',
  'archived',
  'trashed',
  'heldUntil',
  'gmailLabelIds',
] as const satisfies (keyof Message)[];

/** Returns the desired labels minus the last known ones, or undefined when there is nothing to write. */
export function computeLabelModification(
  message: Pick<Message, (typeof LABEL_STATE_COLUMNS)[number]>,
  triageLabelIds: TriageLabelIds | null,
): LabelModification | undefined {
  if (message.trashed) {
    return undefined;
  }
  const managedLabels = [
    {id: INBOX, isDesired: !message.archived && message.heldUntil === null},
    {id: UNREAD, isDesired: message.unread},
    ...Object.entries(triageLabelIds ?? {}).map(([intray, id]) => ({
      id,
      isDesired: message.labelled && message.intray === intray,
    })),
  ];
  const changedLabels = managedLabels.filter(
    label => label.isDesired !== message.gmailLabelIds.includes(label.id),
  );
  if (changedLabels.length === 0) {
    return undefined;
  }
  return {
    addLabelIds: changedLabels
      .filter(label => label.isDesired)
      .map(label => label.id),
    removeLabelIds: changedLabels
      .filter(label => !label.isDesired)
      .map(label => label.id),
  };
}
