import {type FindOptionsWhere, IsNull, Not} from 'typeorm';

import type {Intray} from './intray.js';
import type {Message} from './message.entity.js';

export type MessageCondition = FindOptionsWhere<Message>;

/** The rows that intray lists and counts include. */
export const LISTED_MESSAGE: MessageCondition = {
  archived: false,
  trashed: false,
  unlisted: false,
};

/** Returns one condition per section of the intray's list, in display order. */
export function getSections(intray: Intray): MessageCondition[] {
  if (intray === 'now') {
    return [{intray: 'unsorted'}, {intray: 'now'}];
  }
  return [
    {intray, heldUntil: IsNull(), inLatestRelease: true},
    {intray, heldUntil: Not(IsNull())},
    {intray, heldUntil: IsNull(), inLatestRelease: false},
  ];
}
