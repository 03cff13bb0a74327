import {Injectable} from '@nestjs/common';
import {isEqual, pick} from 'es-toolkit';
import type {EntityManager} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {Message} from '../messages/message.entity.js';
import {SentMailService} from '../sent-mail/sent-mail.service.js';
import {decideIntray} from '../sorting/decide-intray.js';
import type {SortingContext} from '../sorting/sorting-context.js';
import {SortingService} from '../sorting/sorting.service.js';
import {saveMessageStates} from '../triage/save-messages.js';

const FACT_COLUMNS = ['threadIRepliedTo', 'senderIsPriorRecipient'] as const;

function sortUnlessMoved(message: Message, context: SortingContext): Message {
  if (message.labelled || message.intray !== message.sortedIntray) {
    return message;
  }
  const decision = decideIntray(message, context);
  return {...message, ...decision, intray: decision.sortedIntray};
}

/** Sent mail is read last, so the rows imported before it need their facts corrected. */
@Injectable()
export class ImportedFactsService {
  constructor(
    private readonly sentMailService: SentMailService,
    private readonly sortingService: SortingService,
  ) {}

  /** `account` must be locked in `manager`'s transaction. */
  async updateFacts(manager: EntityManager, account: Account): Promise<void> {
    const messages = await manager.findBy(Message, {
      accountId: account.id,
      imported: true,
    });
    const getFacts = await this.sentMailService.loadFacts(
      manager,
      account.id,
      messages,
    );
    const context = await this.sortingService.loadContext(manager, account);
    const correctedMessages = messages
      .filter(
        message => !isEqual(pick(message, FACT_COLUMNS), getFacts(message)),
      )
      .map(message =>
        sortUnlessMoved({...message, ...getFacts(message)}, context),
      );
    await saveMessageStates(manager, correctedMessages);
  }
}
