import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

/** In reading order. `allMail` contributes what the other two lack: archived mail. */
export const IMPORT_SOURCES = ['inbox', 'allMail', 'sent'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

/** A message that a running import has listed. */
@Entity('import_item')
@Index('import_item_message_index', ['accountId', 'messageId'], {unique: true})
export class ImportItem {
  @PrimaryGeneratedColumn('increment', {type: 'bigint'})
  sequence: string;

  @Column('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('text')
  messageId: string;

  @Column('enum', {enum: IMPORT_SOURCES})
  source: ImportSource;

  @Column('integer', {default: 0})
  attemptCount: number;

  /** The row remains, so that a later source does not add the message again. */
  @Column('boolean', {default: false})
  finished: boolean;
}
