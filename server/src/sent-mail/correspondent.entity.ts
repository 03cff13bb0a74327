import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

/** An address that the user has written to; the source of `senderIsPriorRecipient`. */
@Entity('correspondent')
export class Correspondent {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @PrimaryColumn('text')
  address: string;

  @Column('text')
  name: string;

  @Column('timestamptz')
  firstSentAt: Date;

  @Column('timestamptz')
  lastSentAt: Date;
}
