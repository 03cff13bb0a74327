import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {
  type RenewalState,
  type Store,
  type SubscriptionStatus,
  renewalStateSchema,
  storeSchema,
  subscriptionStatusSchema,
} from './store-purchase.js';

/** The last verified state of an account's store purchase. */
@Entity('subscription')
@Index('subscription_purchase_index', ['store', 'purchaseId'], {unique: true})
export class Subscription {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('enum', {enum: storeSchema.options})
  store: Store;

  @Column('text')
  purchaseId: string;

  @Column('boolean')
  sandbox: boolean;

  @Column('text')
  storeProductId: string;

  /** Only a response from the store changes it; `expiresAt` passing does not. */
  @Column('enum', {enum: subscriptionStatusSchema.options})
  status: SubscriptionStatus;

  @Column('enum', {enum: renewalStateSchema.options})
  renewalState: RenewalState;

  @Column('timestamptz')
  expiresAt: Date;

  /** Start time of the store request that gave this state. */
  @Column('timestamptz')
  lastVerifiedAt: Date;

  /** Null once the purchase has ended and cannot renew. */
  @Index('subscription_next_verification_index')
  @Column('timestamptz', {nullable: true})
  nextVerificationAt: Date | null;
}
