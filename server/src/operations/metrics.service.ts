import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Gauge, Registry, collectDefaultMetrics} from 'prom-client';
import {DataSource, IsNull, LessThan, Not} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {MINUTE_MS, SECOND_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {GmailQuotaMeter} from '../gmail/gmail-quota.js';
import {Message} from '../messages/message.entity.js';
import {LabelChange} from '../triage/label-change.entity.js';

const RELEASE_GRACE_PERIOD_MS = MINUTE_MS;

/** The gauges are read from the database on each scrape, so every process reports the same values. */
@Injectable()
export class MetricsService implements OnModuleInit {
  private readonly registry = new Registry();

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly quotaMeter: GmailQuotaMeter,
  ) {}

  onModuleInit(): void {
    const {manager} = this.dataSource;
    collectDefaultMetrics({register: this.registry});
    this.registry.registerMetric(this.quotaMeter.counter);
    this.registerGauge(
      'stillpost_sync_lag_seconds',
      'Longest time since a connected account was synced.',
      () => this.measureSyncLagSeconds(),
    );
    this.registerGauge(
      'stillpost_overdue_holds',
      'Messages of connected accounts that are held over a minute past their release.',
      () => this.countOverdueHolds(),
    );
    this.registerGauge(
      'stillpost_pending_label_changes',
      'Outbox rows that are not written to Gmail yet.',
      () => manager.count(LabelChange),
    );
    this.registerGauge(
      'stillpost_reconnect_required_accounts',
      'Accounts whose Google grant has ended.',
      () => manager.countBy(Account, {reconnectRequiredAt: Not(IsNull())}),
    );
  }

  formatMetrics(): Promise<string> {
    return this.registry.metrics();
  }

  private registerGauge(
    name: string,
    help: string,
    measureValue: () => Promise<number>,
  ): void {
    this.registry.registerMetric(
      new Gauge({
        name,
        help,
        registers: [],
        async collect() {
          this.set(await measureValue());
        },
      }),
    );
  }

  private async measureSyncLagSeconds(): Promise<number> {
    const row = await this.dataSource
      .createQueryBuilder(Account, 'account')
      .select(
        'MIN(COALESCE(account.lastSyncedAt, account.setupCompletedAt))',
        'syncedAt',
      )
      .where({reconnectRequiredAt: IsNull()})
      .getRawOne<{syncedAt: Date | null}>();
    return row?.syncedAt
      ? (this.clock.now().getTime() - row.syncedAt.getTime()) / SECOND_MS
      : 0;
  }

  private countOverdueHolds(): Promise<number> {
    return this.dataSource
      .createQueryBuilder(Message, 'message')
      .innerJoin(Account, 'account', 'account.id = message.accountId')
      .where({
        heldUntil: LessThan(
          addMilliseconds(this.clock.now(), -RELEASE_GRACE_PERIOD_MS),
        ),
      })
      .andWhere('account.reconnectRequiredAt IS NULL')
      .getCount();
  }
}
