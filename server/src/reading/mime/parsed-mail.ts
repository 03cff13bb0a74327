import type {MailAddress} from '../../gmail/gmail.types.js';

export interface MailAttachment {
  /** Position among all non-body parts of the message. */
  index: number;
  /** A single path segment. */
  fileName: string;
  mimeType: string;
  content: Uint8Array;
  /** Set when the HTML body refers to this part. */
  contentId: string | undefined;
}

export interface SanitizedBody {
  html: string;
  hasRemoteImages: boolean;
  hasBackground: boolean;
  /** Indexes of the attachments that `html` embeds as data URLs. */
  embeddedIndexes: number[];
}

/** Crosses the worker thread boundary, so it holds plain data only. */
export interface ParsedMail {
  from: MailAddress;
  replyTo: MailAddress[];
  to: MailAddress[];
  cc: MailAddress[];
  deliveredTo: MailAddress[];
  subject: string;
  messageIdHeader: string | undefined;
  /** Message-IDs of the ancestors, oldest first. */
  references: string[];
  text: string;
  /** As the sender wrote it. Use it for forwarding only. */
  unsafeHtml: string;
  /** Null when the HTML exceeds the size limit. */
  body: SanitizedBody | null;
  attachments: MailAttachment[];
}
