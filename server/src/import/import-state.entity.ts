import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {IMPORT_SOURCES, type ImportSource} from './import-item.entity.js';
import type {QuotaCharge} from './import-quota.js';

/** The progress of an account's import, committed after each step. */
@Entity('import_state')
export class ImportState {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  /** The source whose ids are being listed. Null once all are listed. */
  @Column('enum', {enum: IMPORT_SOURCES, nullable: true})
  listingSource: ImportSource | null;

  @Column('text', {nullable: true})
  pageToken: string | null;

  /** Ids of `listingSource` on the pages before `pageToken`. */
  @Column('integer', {default: 0})
  listedCount: number;

  @Column('integer', {default: 0})
  importedCount: number;

  @Column('jsonb')
  quotaCharges: QuotaCharge[];

  /** When the scheduler next enqueues the import. Null once it is complete. */
  @Index('import_state_resume_index')
  @Column('timestamptz', {nullable: true})
  resumeAt: Date | null;
}
