import {Injectable} from '@nestjs/common';
import {groupBy} from 'es-toolkit';
import {Any, type EntityManager} from 'typeorm';

import type {MessageMetadata, MessageReference} from '../gmail/gmail.types.js';
import type {Message} from '../messages/message.entity.js';
import {Correspondent} from './correspondent.entity.js';
import {SentMessage} from './sent-message.entity.js';

export type SentMailFacts = Pick<
  Message,
  'threadIRepliedTo' | 'senderIsPriorRecipient'
>;
type ReceivedMessage = Pick<Message, 'threadId' | 'fromAddress' | 'receivedAt'>;

@Injectable()
export class SentMailService {
  async recordSentMessages(
    manager: EntityManager,
    accountId: string,
    messages: MessageMetadata[],
  ): Promise<void> {
    await this.recordSentMessageIds(manager, accountId, messages);
    const recipients = messages
      .flatMap(({to, cc, bcc, receivedAt}) =>
        [...to, ...cc, ...bcc].map(recipient => ({
          ...recipient,
          sentAt: receivedAt,
        })),
      )
      .filter(recipient => recipient.address !== '');
    await manager.query(
      `INSERT INTO correspondent AS stored ("accountId", address, name, "firstSentAt", "lastSentAt")
       SELECT $1, address, max(name), min("sentAt"), max("sentAt")
       FROM unnest($2::text[], $3::text[], $4::timestamptz[]) AS recipient (address, name, "sentAt")
       GROUP BY address
       ON CONFLICT ("accountId", address) DO UPDATE SET
         name = coalesce(nullif(stored.name, ''), excluded.name),
         "firstSentAt" = least(stored."firstSentAt", excluded."firstSentAt"),
         "lastSentAt" = greatest(stored."lastSentAt", excluded."lastSentAt")`,
      [
        accountId,
        recipients.map(recipient => recipient.address),
        recipients.map(recipient => recipient.name),
        recipients.map(recipient => recipient.sentAt),
      ],
    );
  }

  async recordSentMessageIds(
    manager: EntityManager,
    accountId: string,
    messages: (MessageReference & {receivedAt?: Date})[],
  ): Promise<void> {
    await manager.query(
      `INSERT INTO sent_message AS stored ("accountId", id, "threadId", "sentAt")
       SELECT DISTINCT $1::uuid, * FROM unnest($2::text[], $3::text[], $4::timestamptz[])
       ON CONFLICT ("accountId", id) DO UPDATE SET "sentAt" = coalesce(excluded."sentAt", stored."sentAt")`,
      [
        accountId,
        messages.map(message => message.id),
        messages.map(message => message.threadId),
        messages.map(message => message.receivedAt ?? null),
      ],
    );
  }

  /** Returns a lookup of each of `messages`' facts as they were at its time of receipt. */
  async loadFacts(
    manager: EntityManager,
    accountId: string,
    messages: ReceivedMessage[],
  ): Promise<(message: ReceivedMessage) => SentMailFacts> {
    const sentMessages = await manager.findBy(SentMessage, {
      accountId,
      threadId: Any(messages.map(message => message.threadId)),
    });
    const correspondents = await manager.findBy(Correspondent, {
      accountId,
      address: Any(messages.map(message => message.fromAddress)),
    });
    const sentMessagesByThreadId = groupBy(
      sentMessages,
      message => message.threadId,
    );
    const firstSentTimes = new Map(
      correspondents.map(({address, firstSentAt}) => [address, firstSentAt]),
    );

    return ({threadId, fromAddress, receivedAt}) => {
      const threadMessages = sentMessagesByThreadId[threadId] ?? [];
      const firstSentAt = firstSentTimes.get(fromAddress);
      return {
        threadIRepliedTo: threadMessages.some(
          ({sentAt}) => sentAt === null || sentAt < receivedAt,
        ),
        senderIsPriorRecipient:
          firstSentAt !== undefined && firstSentAt < receivedAt,
      };
    };
  }
}
