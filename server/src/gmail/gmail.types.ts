export interface MailAddress {
  name: string;
  /** Lower case. Empty when the header holds no address. */
  address: string;
}

export interface MessageReference {
  id: string;
  threadId: string;
}

export interface MessageMetadata extends MessageReference {
  labelIds: string[];
  receivedAt: Date;
  from: MailAddress;
  to: MailAddress[];
  cc: MailAddress[];
  bcc: MailAddress[];
  subject: string;
  snippet: string;
}

export interface MessageFilter {
  /** A message must have all of these labels. */
  labelIds?: string[];
  /** Words that must all occur. Search operators in them have no effect. */
  text?: string;
  receivedAfter?: Date;
  includeSpamTrash?: boolean;
}

export interface MessagePageRequest extends MessageFilter {
  pageToken?: string;
  pageSize?: number;
}

export interface MessageReferencePage {
  messages: MessageReference[];
  nextPageToken: string | undefined;
}

export interface MailboxProfile {
  emailAddress: string;
  historyId: string;
}

export interface MailboxChange {
  kind: 'messageAdded' | 'messageDeleted' | 'labelsAdded' | 'labelsRemoved';
  messageId: string;
  threadId: string;
  /** The changed labels. For `messageAdded`, the message's labels if Gmail sent them. */
  labelIds: string[];
}

export interface MailboxHistory {
  changes: MailboxChange[];
  historyId: string;
}

export interface LabelModification {
  addLabelIds: string[];
  removeLabelIds: string[];
}

export interface GmailLabel {
  id: string;
  name: string;
  type: 'system' | 'user';
}

export interface GoogleAccessToken {
  value: string;
  expiresAt: Date;
}

export interface GoogleIdentity {
  googleSub: string;
  emailAddress: string;
  displayName: string;
}

export interface GoogleAuthorization {
  identity: GoogleIdentity;
  hasMailScope: boolean;
  refreshToken: string;
  accessToken: GoogleAccessToken;
}
