import {z} from 'zod';

import type {Account} from '../accounts/account.entity.js';
import type {MessageMetadata} from '../gmail/gmail.types.js';
import {SENT} from '../gmail/system-labels.js';
import {messageSchema} from '../messages/message.dto.js';
import {getReplyRecipients} from './get-reply-recipients.js';
import type {ParsedMail} from './mime/parsed-mail.js';

const MAX_QUOTED_TEXT_LENGTH = 50_000;

export const attachmentIndexSchema = z.coerce.number().int().nonnegative();

export const mailAddressSchema = z
  .object({name: z.string(), address: z.string()})
  .meta({id: 'MailAddress'});

const attachmentSchema = z
  .object({
    index: z.int(),
    fileName: z.string().describe('Never contains a path separator.'),
    mimeType: z.string(),
    byteCount: z.int(),
  })
  .meta({id: 'Attachment'});

export const messageContentSchema = z
  .object({
    from: mailAddressSchema,
    to: z.array(mailAddressSchema),
    cc: z.array(mailAddressSchema),
    html: z
      .string()
      .nullable()
      .describe(
        'Sanitised, with inline images embedded. Remote images have `data-remote-src` instead of `src`. Null above the limit of 5 MB.',
      ),
    hasRemoteImages: z.boolean(),
    hasBackground: z
      .boolean()
      .describe(
        'True when `html` sets a background, so its text colours must be kept.',
      ),
    text: z.string().describe('The plain text that a reply quotes.'),
    replyToAddresses: z.array(z.string()),
    replyAllCcAddresses: z
      .array(z.string())
      .describe('The recipients that "reply all" adds.'),
    attachments: z.array(attachmentSchema),
    webUrl: z.url().describe("The message in Gmail's web interface."),
  })
  .meta({id: 'MessageContent'});
export type MessageContentDto = z.infer<typeof messageContentSchema>;

export const messageDetailSchema = z
  .object({...messageSchema.shape, ...messageContentSchema.shape})
  .meta({id: 'MessageDetail'});
export type MessageDetailDto = z.infer<typeof messageDetailSchema>;

const earlierMessageSchema = z
  .object({
    id: z.string(),
    from: mailAddressSchema,
    isFromUser: z.boolean(),
    snippet: z.string(),
    receivedAt: z.iso.datetime(),
  })
  .meta({id: 'EarlierMessage'});

export const conversationSchema = z
  .object({items: z.array(earlierMessageSchema).describe('Oldest first.')})
  .meta({id: 'Conversation'});
export type ConversationDto = z.infer<typeof conversationSchema>;

export function getQuotedText({text}: ParsedMail): string {
  return text.length > MAX_QUOTED_TEXT_LENGTH
    ? `${text.slice(0, MAX_QUOTED_TEXT_LENGTH).toWellFormed()}\n[…]`
    : text;
}

export function mapMessageContent(
  account: Account,
  messageId: string,
  mail: ParsedMail,
): MessageContentDto {
  const {from, to, cc, body} = mail;
  return {
    from,
    to,
    cc,
    html: body?.html ?? null,
    hasRemoteImages: body?.hasRemoteImages ?? false,
    hasBackground: body?.hasBackground ?? false,
    text: getQuotedText(mail),
    ...getReplyRecipients(mail, [
      account.emailAddress,
      ...account.aliasAddresses,
    ]),
    attachments: mail.attachments
      .filter(({index}) => !body?.embeddedIndexes.includes(index))
      .map(({index, fileName, mimeType, content}) => ({
        index,
        fileName,
        mimeType,
        byteCount: content.length,
      })),
    webUrl: `https://mail.google.com/mail/u/?authuser=${encodeURIComponent(account.emailAddress)}#all/${messageId}`,
  };
}

export function mapEarlierMessage({
  id,
  from,
  labelIds,
  snippet,
  receivedAt,
}: MessageMetadata): z.infer<typeof earlierMessageSchema> {
  return {
    id,
    from,
    isFromUser: labelIds.includes(SENT),
    snippet,
    receivedAt: receivedAt.toISOString(),
  };
}
