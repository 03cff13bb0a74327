import type {
  MailAddress,
  Message,
  MessageContent,
  SendRequest,
} from 'src/apis/generatedApi';

import {formatNumber} from './counts';
import {getSenderName} from './messages';
import {
  type RecipientInput,
  commitText,
  isPlausibleAddress,
  serializeAddress,
} from './recipients';

export type ResponseMode = 'reply' | 'replyAll' | 'forward';

export type DraftFields = {
  to: RecipientInput;
  cc: RecipientInput;
  subject: string;
  body: string;
};
export type DraftFieldErrors = Partial<Record<keyof DraftFields, string>>;

/** A preview of the message that is answered or forwarded. The server appends all of it. */
export type DraftOriginal = {
  mode: ResponseMode;
  messageId: string;
  senderName: string;
  receivedAt: string;
  excerpt: string;
  attachmentNames: string[];
};

export type DraftContent = DraftFields & {
  id: string;
  original: DraftOriginal | null;
};

const MAX_EXCERPT_LENGTH = 3000;
const MAX_RECIPIENT_COUNT = 500;
const MAX_BODY_LENGTH = 100_000;

const createInput = (recipients: MailAddress[]): RecipientInput => ({
  recipients,
  text: '',
});

export const createNewDraft = (
  id: string,
  mailtoUrl = 'mailto:',
): DraftContent => {
  const [path, ...query] = mailtoUrl.slice('mailto:'.length).split('?');
  // Unlike in a form, a plus sign in a mailto URL is not a space.
  const parameters = [
    ...new URLSearchParams(
      `to=${path}&${query.join('?')}`.replaceAll('+', '%2B'),
    ),
  ];
  const getField = (name: string) =>
    parameters
      .filter(([key]) => key.toLowerCase() === name)
      .map(([, value]) => value)
      .join(',');
  return {
    id,
    original: null,
    to: commitText({recipients: [], text: getField('to')}),
    cc: commitText({recipients: [], text: getField('cc')}),
    subject: getField('subject'),
    body: getField('body'),
  };
};

const prefixSubject = (mode: ResponseMode, subject: string): string => {
  const prefix = mode === 'forward' ? 'Fwd:' : 'Re:';
  return subject.toLowerCase().startsWith(prefix.toLowerCase())
    ? subject
    : `${prefix} ${subject}`.trim();
};

/** `message` is only a list row when its body could not be loaded. */
export const createResponseDraft = (
  id: string,
  mode: ResponseMode,
  message: Message & Partial<MessageContent>,
): DraftContent => {
  const {
    fromName,
    fromAddress,
    to = [],
    cc = [],
    attachments = [],
    text = message.snippet,
  } = message;
  const {replyToAddresses = [fromAddress], replyAllCcAddresses = []} = message;
  const participants = [{name: fromName, address: fromAddress}, ...to, ...cc];
  const addName = (address: string) => ({
    address,
    name:
      participants.find(
        participant =>
          participant.address.toLowerCase() === address.toLowerCase(),
      )?.name ?? '',
  });
  return {
    id,
    original: {
      mode,
      messageId: message.id,
      senderName: getSenderName(message),
      receivedAt: message.receivedAt,
      excerpt:
        text.length > MAX_EXCERPT_LENGTH
          ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
          : text,
      attachmentNames:
        mode === 'forward'
          ? attachments.map(attachment => attachment.fileName)
          : [],
    },
    to: createInput(mode === 'forward' ? [] : replyToAddresses.map(addName)),
    cc: createInput(
      mode === 'replyAll' ? replyAllCcAddresses.map(addName) : [],
    ),
    subject: prefixSubject(mode, message.subject),
    body: '',
  };
};

export const isInputEmpty = ({recipients, text}: RecipientInput): boolean =>
  recipients.length === 0 && text.trim() === '';

export const isDraftEmpty = ({to, cc, subject, body}: DraftFields): boolean =>
  isInputEmpty(to) && isInputEmpty(cc) && `${subject}${body}`.trim() === '';

export const validateDraft = (draft: DraftFields): DraftFieldErrors => {
  const errors: DraftFieldErrors = {};
  if (draft.to.recipients.length === 0) {
    errors.to = 'Add someone to send this to';
  }
  if (
    draft.to.recipients.length + draft.cc.recipients.length >
    MAX_RECIPIENT_COUNT
  ) {
    errors.to = `An email can go to at most ${MAX_RECIPIENT_COUNT} people`;
  }
  for (const fieldName of ['to', 'cc'] as const) {
    const invalidRecipient = draft[fieldName].recipients.find(
      ({address}) => !isPlausibleAddress(address),
    );
    if (invalidRecipient) {
      errors[fieldName] =
        `“${invalidRecipient.address}” isn’t an email address`;
    }
  }
  if (draft.body.length > MAX_BODY_LENGTH) {
    errors.body = `An email can have at most ${formatNumber(MAX_BODY_LENGTH)} characters`;
  }
  return errors;
};

export const buildSendRequest = ({
  to,
  cc,
  subject,
  body,
  original,
}: DraftContent): SendRequest => ({
  to: to.recipients.map(serializeAddress),
  cc: cc.recipients.map(serializeAddress),
  subject,
  body,
  ...(original?.mode === 'forward'
    ? {forwardMessageId: original.messageId}
    : {replyToMessageId: original?.messageId}),
});
