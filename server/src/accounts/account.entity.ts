import {Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';

import type {Intray} from '../messages/intray.js';

export type TriageLabelIds = Record<Intray, string>;

@Entity('account')
export class Account {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index('account_google_sub_index', {unique: true})
  @Column('text')
  googleSub: string;

  @Index('account_email_address_index')
  @Column('text')
  emailAddress: string;

  /** Gmail send-as addresses other than `emailAddress`. */
  @Column('text', {array: true, default: []})
  aliasAddresses: string[];

  @Column('text')
  displayName: string;

  @Column('text')
  timezone: string;

  @Column('text')
  encryptedRefreshToken: string;

  @Column('text', {nullable: true})
  encryptedAccessToken: string | null;

  @Column('timestamptz', {nullable: true})
  accessTokenExpiresAt: Date | null;

  /** The history cursor. Null until Setup is complete. */
  @Column('text', {nullable: true})
  gmailHistoryId: string | null;

  /** Null until the labels are first needed, and after they are removed. */
  @Column('jsonb', {nullable: true})
  triageLabelIds: TriageLabelIds | null;

  /** Incremented by each sync run; a run with an older value cannot commit. */
  @Column('integer', {default: 0})
  syncFencingToken: number;

  /** Start time of the last history read that was committed. */
  @Column('timestamptz', {nullable: true})
  lastSyncedAt: Date | null;

  /** When the scheduler last enqueued a sync, for the poll or for due work. */
  @Column('timestamptz', {nullable: true})
  lastScheduledAt: Date | null;

  @Column('timestamptz', {nullable: true})
  watchExpiresAt: Date | null;

  /** Null makes the suggestion run due at once. */
  @Column('timestamptz', {nullable: true})
  nextSuggestionsAt: Date | null;

  /** Null until Setup is complete. */
  @Column('timestamptz', {nullable: true})
  nextWatchRenewalAt: Date | null;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', {nullable: true})
  setupCompletedAt: Date | null;

  @Column('timestamptz', {nullable: true})
  trialStartedAt: Date | null;

  /** Messages sorted into Daily or Weekly on arrival. Their rows are deleted over time. */
  @Column('integer', {default: 0})
  avoidedCount: number;

  /** Time of the last push about the end of the trial or subscription. */
  @Column('timestamptz', {nullable: true})
  expiryWarnedAt: Date | null;

  /** Approximate time of the app's last authenticated request. */
  @Column('timestamptz')
  lastSeenAt: Date;

  /** Set by sign-out and `DeviceNotRegistered`; later app contact cancels it. */
  @Column('timestamptz', {nullable: true})
  deviceLostAt: Date | null;

  @Column('timestamptz', {nullable: true})
  reconnectRequiredAt: Date | null;

  @Column('timestamptz', {nullable: true})
  sortingStoppedAt: Date | null;

  @Column('timestamptz', {nullable: true})
  labelRemovalRequestedAt: Date | null;

  @Column('timestamptz', {nullable: true})
  deletionRequestedAt: Date | null;
}
