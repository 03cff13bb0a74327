import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {MINUTE_MS, addMilliseconds} from '../common/durations.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import type {ExpiryWarning} from '../push/push-event.js';
import {PushService} from '../push/push.service.js';
import {isQuietTime} from '../push/quiet-hours.js';
import {Settings} from '../settings/settings.entity.js';
import {TRIAL_DURATION_MS, getEntitlement} from './get-entitlement.js';
import {FIRST_WARNING_LEAD_TIME_MS, isWarningDue} from './is-warning-due.js';
import {Subscription} from './subscription.entity.js';

type ExpiringAccount = Account & {
  settings: Settings;
  subscription: Subscription | null;
};

/** Pushes before a trial, or a subscription that will not renew, ends. */
@Injectable()
export class ExpiryWarningsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly scheduler: Scheduler,
    private readonly pushService: PushService,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerTask({
      name: 'enqueue-expiry-warnings',
      intervalMs: MINUTE_MS,
      run: now => this.enqueueDueWarnings(now),
    });
  }

  private async enqueueDueWarnings(now: Date): Promise<void> {
    for (const account of await this.listExpiringAccounts(now)) {
      const {status, endsAt} = getEntitlement(
        account.trialStartedAt,
        account.subscription,
        now,
      );
      // A warning deferred in the outbox would be wrong if the user subscribed meanwhile.
      const isQuiet = isQuietTime(account.settings, account.timezone, now);
      if (
        endsAt &&
        !isQuiet &&
        isWarningDue(endsAt, account.expiryWarnedAt, now)
      ) {
        await this.enqueueWarning(
          account.id,
          {isTrial: status === 'trial', endsAt: endsAt.toISOString()},
          now,
        );
      }
    }
  }

  private listExpiringAccounts(now: Date): Promise<ExpiringAccount[]> {
    const latestEnd = addMilliseconds(now, FIRST_WARNING_LEAD_TIME_MS);
    return this.dataSource
      .createQueryBuilder<ExpiringAccount>(Account, 'account')
      .innerJoinAndMapOne(
        'account.settings',
        Settings,
        'settings',
        'settings.accountId = account.id',
      )
      .leftJoinAndMapOne(
        'account.subscription',
        Subscription,
        'subscription',
        'subscription.accountId = account.id',
      )
      .where(
        'account.sortingStoppedAt IS NULL AND account.deletionRequestedAt IS NULL',
      )
      .andWhere(
        '(account.trialStartedAt BETWEEN :earliestStart AND :latestStart OR subscription.expiresAt BETWEEN :now AND :latestEnd)',
        {
          now,
          latestEnd,
          earliestStart: addMilliseconds(now, -TRIAL_DURATION_MS),
          latestStart: addMilliseconds(latestEnd, -TRIAL_DURATION_MS),
        },
      )
      .getMany();
  }

  private enqueueWarning(
    accountId: string,
    warning: ExpiryWarning,
    now: Date,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const {affected} = await manager.update(Account, accountId, {
        expiryWarnedAt: now,
      });
      if (affected) {
        await this.pushService.enqueueExpiryWarning(
          manager,
          accountId,
          warning,
        );
      }
    });
  }
}
