import type {EntityManager} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {isScheduledIntray} from '../messages/intray.js';
import type {Message} from '../messages/message.entity.js';

export async function incrementAvoidedCount(
  manager: EntityManager,
  accountId: string,
  newMessages: Message[],
): Promise<void> {
  const messageCount = newMessages.filter(
    message => message.sortedOnArrival && isScheduledIntray(message.intray),
  ).length;
  if (messageCount > 0) {
    await manager.increment(
      Account,
      {id: accountId},
      'avoidedCount',
      messageCount,
    );
  }
}
