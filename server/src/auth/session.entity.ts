import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

@Entity('session')
export class Session {
  /** SHA-256 of the bearer token, which is never stored. */
  @PrimaryColumn('text')
  tokenHash: string;

  @Index('session_account_index')
  @Column('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('timestamptz')
  createdAt: Date;
}
