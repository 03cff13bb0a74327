import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

/** The Idempotency-Key of a message change that has been applied. */
@Entity('processed_action')
export class ProcessedAction {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @PrimaryColumn('text')
  idempotencyKey: string;

  @Index('processed_action_processed_at_index')
  @Column('timestamptz')
  processedAt: Date;
}
