import {type EntityManager, IsNull, Not} from 'typeorm';

import {Message} from '../../messages/message.entity.js';
import {decideIntray} from '../../sorting/decide-intray.js';
import type {SortingContext} from '../../sorting/sorting-context.js';
import {saveMessageStates} from '../../triage/save-messages.js';

/**
 * Re-sorts the mail that predates the first rule, in the app only: no label, hold or push follows.
 * Mail that the user moved stays. `manager`'s transaction holds the account lock.
 */
export async function resortUnlabelledMessages(
  manager: EntityManager,
  context: SortingContext,
): Promise<void> {
  const messages = await manager.findBy(Message, {
    accountId: context.account.id,
    sortedOnArrival: false,
    labelled: false,
    heldUntil: IsNull(),
    intray: Not('unsorted'),
  });
  const changedMessages = messages
    .filter(message => message.intray === message.sortedIntray)
    .flatMap(message => {
      const decision = decideIntray(message, context);
      return decision.placedByRuleId === message.placedByRuleId
        ? []
        : {...message, ...decision, intray: decision.sortedIntray};
    });
  await saveMessageStates(manager, changedMessages);
}
