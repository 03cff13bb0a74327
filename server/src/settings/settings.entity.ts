import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {type Intray, intraySchema} from '../messages/intray.js';

/** Created with its account. Times are "HH:mm" in the account's timezone. */
@Entity('settings')
export class Settings {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('text', {default: '17:00'})
  dailyReleaseTime: string;

  @Column('text', {array: true, default: []})
  extraDailyReleaseTimes: string[];

  /** 0 is Sunday. */
  @Column('smallint', {default: 5})
  weeklyReleaseDay: number;

  @Column('text', {default: '17:00'})
  weeklyReleaseTime: string;

  @Column('enum', {enum: intraySchema.options, default: 'daily'})
  unmatchedIntray: Intray;

  @Column('boolean', {default: true})
  pushEnabled: boolean;

  @Index('settings_push_token_index', {unique: true})
  @Column('text', {nullable: true})
  pushToken: string | null;

  @Column('boolean', {default: false})
  hidePushContent: boolean;

  @Column('boolean', {default: false})
  quietHoursEnabled: boolean;

  @Column('text', {default: '22:00'})
  quietHoursStart: string;

  @Column('text', {default: '07:00'})
  quietHoursEnd: string;
}
