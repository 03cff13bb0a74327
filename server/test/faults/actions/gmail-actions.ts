import {
  INBOX,
  SPAM,
  TRASH,
  UNREAD,
  isTrashOrSpam,
} from '../../../src/gmail/system-labels.js';
import {intraySchema} from '../../../src/messages/intray.js';
import {TRIAGE_LABEL_NAMES} from '../../../src/triage/triage-label-names.js';
import {isArchived} from '../judge/user-record.js';
import type {MessageContext, UserContext, WeightedAction} from './action.js';

const source = 'gmail';

function getLabelIds({user, message}: MessageContext): string[] {
  return user.mailbox.getMessage(message.id).labelIds;
}

function drawTriageLabel({user, random}: UserContext) {
  const intray = random.drawItem(intraySchema.options);
  const label = user.mailbox.labels
    .list()
    .find(({name}) => name === TRIAGE_LABEL_NAMES[intray]);
  return label && {id: label.id, intray};
}

function toggleInbox(context: MessageContext): void {
  const {user, message} = context;
  const labelIds = getLabelIds(context);
  if (isTrashOrSpam(labelIds)) {
    return;
  }
  const hasInbox = labelIds.includes(INBOX);
  user.mailbox.modifyLabels(
    message.id,
    hasInbox ? {remove: [INBOX]} : {add: [INBOX]},
  );
  user.recordAction(message, {source, kind: hasInbox ? 'archive' : 'restore'});
}

/** Trashes the message or reports it as spam. One that is already there is recovered or deleted forever. */
function toggleTrash(context: MessageContext): void {
  const {user, message, random} = context;
  if (!isTrashOrSpam(getLabelIds(context))) {
    const add = [random.drawItem([TRASH, SPAM])];
    user.mailbox.modifyLabels(message.id, {add, remove: [INBOX]});
    user.recordAction(message, {source, kind: 'trash'});
  } else if (random.drawBoolean(0.75)) {
    user.mailbox.modifyLabels(message.id, {remove: [TRASH, SPAM]});
    user.recordAction(message, {source, kind: 'untrash'});
  } else {
    user.mailbox.deleteMessage(message.id);
    user.recordAction(message, {source, kind: 'delete'});
  }
}

function readMessage({user, message}: MessageContext): void {
  user.mailbox.modifyLabels(message.id, {remove: [UNREAD]});
  user.recordAction(message, {source, kind: 'read'});
}

/** Adds a Triage label with "Label as", or with "Move to", which also removes INBOX. */
function moveMessage(context: MessageContext): void {
  const {user, message, random} = context;
  const labelIds = getLabelIds(context);
  const label = drawTriageLabel(context);
  if (
    !label ||
    labelIds.includes(label.id) ||
    isTrashOrSpam(labelIds) ||
    isArchived(message)
  ) {
    return;
  }
  const removesInbox = label.intray !== 'now' && random.drawBoolean(0.5);
  user.mailbox.modifyLabels(message.id, {
    add: [label.id],
    remove: removesInbox ? [INBOX] : [],
  });
  user.recordAction(message, {source, kind: 'move', intray: label.intray});
}

function deleteTriageLabel(context: UserContext): void {
  const label = drawTriageLabel(context);
  if (label) {
    context.user.mailbox.deleteLabel(label.id);
    context.user.activity.addCount('Triage labels deleted in Gmail');
  }
}

export const GMAIL_ACTIONS: WeightedAction[] = [
  [24, toggleInbox],
  [12, toggleTrash],
  [6, readMessage],
  [8, moveMessage],
  [0.5, deleteTriageLabel],
];
