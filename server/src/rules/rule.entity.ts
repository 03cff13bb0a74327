import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {type Intray, intraySchema} from '../messages/intray.js';
import {type Condition, type MatchMode, matchModeSchema} from './condition.js';

export const RULE_ORIGINS = ['user', 'suggestion', 'correction'] as const;
export type RuleOrigin = (typeof RULE_ORIGINS)[number];

@Entity('rule')
@Index('rule_name_index', ['accountId', 'name'], {unique: true})
export class Rule {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  /** Chosen by the app, which makes a retried creation idempotent. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('text')
  name: string;

  @Column('enum', {enum: matchModeSchema.options})
  matchMode: MatchMode;

  @Column('jsonb')
  conditions: Condition[];

  @Column('enum', {enum: intraySchema.options})
  targetIntray: Intray;

  /** Evaluation order within the account, from 0. */
  @Column('integer')
  position: number;

  @Column('boolean')
  enabled: boolean;

  @Column('enum', {enum: RULE_ORIGINS})
  origin: RuleOrigin;

  @Column('timestamptz')
  createdAt: Date;
}
