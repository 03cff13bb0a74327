import type {MessageFields} from '../fakes/raw-message.js';

export interface DemoUser {
  emailAddress: string;
  displayName: string;
  firstName: string;
}

/** What the demo user does with a received message. */
export type Reaction =
  'openAtOnce' | 'read' | 'readAndArchive' | 'archiveUnread' | 'ignore';

export type CategoryLabelId =
  `CATEGORY_${'PERSONAL' | 'UPDATES' | 'PROMOTIONS' | 'SOCIAL' | 'FORUMS'}`;

export interface DemoEmail {
  /** Age at the end of the demo period. */
  ageMs: number;
  labelId: CategoryLabelId | 'SENT';
  reaction: Reaction;
  fields: MessageFields;
}
