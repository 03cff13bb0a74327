import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

/** The last verified state of an account's store purchase. */
@Entity('subscription')
export class Subscription {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('enum', {enum: ['active', 'expired']})
  status: 'active' | 'expired';

  @Column('text')
  storeProductId: string;

  @Column('timestamptz', {nullable: true})
  expiresAt: Date | null;

  @Column('timestamptz')
  lastVerifiedAt: Date;
}
