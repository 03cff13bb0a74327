import {differenceBy, uniqBy} from 'es-toolkit';
import {z} from 'zod';

import type {MailAddress} from '../gmail/gmail.types.js';
import {messageIdSchema} from '../messages/message.dto.js';
import {mailAddressSchema} from '../reading/reading.dto.js';
import {parseRecipients} from './parse-recipients.js';

const MAX_RECIPIENT_COUNT = 500;
const MAX_RECIPIENT_TEXT_LENGTH = 100_000;
const MAX_SUBJECT_LENGTH = 1100;
const MAX_BODY_LENGTH = 100_000;
const RECIPIENT_LIMIT_MESSAGE = `An email can go to at most ${MAX_RECIPIENT_COUNT} people`;

const getAddressKey = ({address}: MailAddress) => address.toLowerCase();

const recipientsSchema = z
  .array(z.string())
  .describe('Addresses, each bare or as `Name <address>`.')
  .refine(
    entries => entries.join().length <= MAX_RECIPIENT_TEXT_LENGTH,
    RECIPIENT_LIMIT_MESSAGE,
  )
  .transform((entries, context) => {
    const {recipients, invalidEntries} = parseRecipients(entries);
    const [invalidEntry] = invalidEntries;
    if (invalidEntry) {
      context.addIssue(`“${invalidEntry.slice(0, 80)}” isn’t an email address`);
    }
    return uniqBy(recipients, getAddressKey);
  });

export const sendRequestSchema = z
  .object({
    to: recipientsSchema,
    cc: recipientsSchema.optional(),
    subject: z
      .string()
      .max(
        MAX_SUBJECT_LENGTH,
        `A subject can have at most ${MAX_SUBJECT_LENGTH} characters`,
      )
      .transform(subject =>
        subject.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ').trim(),
      ),
    body: z
      .string()
      .max(
        MAX_BODY_LENGTH,
        `An email can have at most ${MAX_BODY_LENGTH} characters`,
      )
      .describe(
        'Plain text. The server appends the quoted or forwarded message.',
      ),
    replyToMessageId: messageIdSchema.optional(),
    forwardMessageId: messageIdSchema.optional(),
  })
  .transform(({cc = [], ...request}) => ({
    ...request,
    cc: differenceBy(cc, request.to, getAddressKey),
  }))
  .refine(({to}) => to.length > 0, {
    path: ['to'],
    message: 'Add someone to send this to',
  })
  .refine(({to, cc}) => to.length + cc.length <= MAX_RECIPIENT_COUNT, {
    path: ['to'],
    message: RECIPIENT_LIMIT_MESSAGE,
  })
  .refine(request => !request.replyToMessageId || !request.forwardMessageId, {
    path: ['forwardMessageId'],
    message: 'Cannot be combined with replyToMessageId',
  })
  .meta({id: 'SendRequest'});
export type SendRequest = z.infer<typeof sendRequestSchema>;

export const sendResultSchema = z
  .object({id: z.string(), threadId: z.string()})
  .meta({id: 'SendResult'});

export const sendStatusSchema = z
  .object({
    status: z
      .enum(['sent', 'unconfirmed', 'notSent'])
      .describe(
        '`unconfirmed`: Gmail gave no answer, and the message is not in SENT yet.',
      ),
  })
  .meta({id: 'SendStatus'});
export type SendStatusDto = z.infer<typeof sendStatusSchema>;

export const contactListSchema = z
  .object({items: z.array(mailAddressSchema)})
  .meta({id: 'ContactList'});
export type ContactListDto = z.infer<typeof contactListSchema>;
