import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import {type MessageIntray, messageIntraySchema} from '../messages/intray.js';
import {Message} from '../messages/message.entity.js';

const USAGE_EVENT_KINDS = [
  'opened',
  'replied',
  'archivedUnread',
  'moved',
] as const;
export type UsageEventKind = (typeof USAGE_EVENT_KINDS)[number];

/** A message has at most one event of each kind: its last move, and the first of the others. */
@Entity('usage_event')
@ForeignKey(() => Message, ['accountId', 'messageId'], ['accountId', 'id'], {
  onDelete: 'CASCADE',
})
@Index('usage_event_message_index', ['accountId', 'messageId', 'kind'], {
  unique: true,
})
export class UsageEvent {
  @PrimaryGeneratedColumn('increment', {type: 'bigint'})
  id: string;

  @Column('uuid')
  accountId: string;

  @Column('text')
  messageId: string;

  @Column('enum', {enum: USAGE_EVENT_KINDS})
  kind: UsageEventKind;

  @Column('enum', {enum: messageIntraySchema.options, nullable: true})
  fromIntray: MessageIntray | null;

  @Column('enum', {enum: messageIntraySchema.options, nullable: true})
  toIntray: MessageIntray | null;

  /** Whether the message was waiting for its release at the time. */
  @Column('boolean', {default: false})
  whileHeld: boolean;

  @Index('usage_event_at_index')
  @Column('timestamptz')
  at: Date;

  @Column('integer')
  secondsAfterReceive: number;
}
