import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {Message} from '../messages/message.entity.js';
import {Correspondent} from '../sent-mail/correspondent.entity.js';
import type {ContactListDto} from './send.dto.js';

const MAX_ROWS_PER_SOURCE = 1500;
const NO_REPLY_PATTERN = /no[-_.]?reply|do[-_.]?not[-_.]?reply|mailer-daemon/;

@Injectable()
export class ContactsService {
  constructor(private readonly dataSource: DataSource) {}

  /** People the user wrote to, then senders, each most recent first. The app filters as the user types. */
  async listContacts(accountId: string): Promise<ContactListDto> {
    const {manager} = this.dataSource;
    const [correspondents, messages] = await Promise.all([
      manager.find(Correspondent, {
        where: {accountId},
        order: {lastSentAt: 'DESC'},
        take: MAX_ROWS_PER_SOURCE,
      }),
      manager.find(Message, {
        select: {fromName: true, fromAddress: true},
        where: {accountId, trashed: false},
        order: {receivedAt: 'DESC'},
        take: MAX_ROWS_PER_SOURCE,
      }),
    ]);
    const senders = messages
      .map(({fromName, fromAddress}) => ({
        name: fromName,
        address: fromAddress,
      }))
      .filter(({address}) => address !== '' && !NO_REPLY_PATTERN.test(address));

    const namesByAddress = new Map<string, string>();
    for (const {name, address} of [...correspondents, ...senders]) {
      namesByAddress.set(address, namesByAddress.get(address) || name);
    }
    return {
      items: [...namesByAddress].map(([address, name]) => ({name, address})),
    };
  }
}
