export const INBOX = 'INBOX';
export const UNREAD = 'UNREAD';
export const SENT = 'SENT';
export const DRAFT = 'DRAFT';
export const TRASH = 'TRASH';
export const SPAM = 'SPAM';

export function isTrashOrSpam(labelIds: string[]): boolean {
  return labelIds.includes(TRASH) || labelIds.includes(SPAM);
}
