import {Injectable} from '@nestjs/common';
import {isEqual, pick} from 'es-toolkit';
import type {EntityManager} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {Message} from '../messages/message.entity.js';
import {resortUnlabelledMessages} from '../rules/presets/resort-unlabelled-messages.js';
import {SentMailService} from '../sent-mail/sent-mail.service.js';
import {SortingService} from '../sorting/sorting.service.js';
import {saveMessageStates} from '../triage/save-messages.js';

const FACT_COLUMNS = ['threadIRepliedTo', 'senderIsPriorRecipient'] as const;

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
    const correctedMessages = messages
      .filter(
        message => !isEqual(pick(message, FACT_COLUMNS), getFacts(message)),
      )
      .map(message => Object.assign(message, getFacts(message)));
    await saveMessageStates(manager, correctedMessages);

    const context = await this.sortingService.loadContext(manager, account);
    await resortUnlabelledMessages(manager, context);
  }
}
