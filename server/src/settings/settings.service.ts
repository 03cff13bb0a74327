import {Injectable} from '@nestjs/common';
import {isEqual, uniq} from 'es-toolkit';
import {DataSource, type EntityManager, Not} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {HoldsService} from '../triage/holds.service.js';
import {
  type SettingsChanges,
  type SettingsDto,
  mapSettings,
} from './settings.dto.js';
import {Settings} from './settings.entity.js';

const SCHEDULE_FIELDS = [
  'dailyReleaseTime',
  'extraDailyReleaseTimes',
  'weeklyReleaseDay',
  'weeklyReleaseTime',
  'timezone',
] as const;

@Injectable()
export class SettingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly holdsService: HoldsService,
  ) {}

  async getSettings(account: Account): Promise<SettingsDto> {
    const settings = await this.dataSource.manager.findOneByOrFail(Settings, {
      accountId: account.id,
    });
    return mapSettings(settings, account.timezone);
  }

  updateSettings(
    accountId: string,
    changes: SettingsChanges,
  ): Promise<SettingsDto> {
    return this.dataSource.transaction(async manager =>
      this.applyChanges(
        manager,
        await lockAccount(manager, accountId),
        changes,
      ),
    );
  }

  /** `account` must be locked in `manager`'s transaction. */
  async applyChanges(
    manager: EntityManager,
    account: Account,
    {timezone, ...columns}: SettingsChanges,
  ): Promise<SettingsDto> {
    const settings = await manager.findOneByOrFail(Settings, {
      accountId: account.id,
    });
    const previous = mapSettings(settings, account.timezone);

    if (columns.pushToken) {
      // A phone that changed accounts must stop receiving the earlier account's mail.
      await manager.update(
        Settings,
        {pushToken: columns.pushToken, accountId: Not(account.id)},
        {pushToken: null},
      );
    }
    if (timezone) {
      account.timezone = timezone;
      await manager.update(Account, account.id, {timezone});
    }
    manager.merge(Settings, settings, columns);
    settings.extraDailyReleaseTimes = uniq(settings.extraDailyReleaseTimes)
      .filter(time => time !== settings.dailyReleaseTime)
      .toSorted();
    await manager.save(settings);

    const current = mapSettings(settings, account.timezone);
    if (
      SCHEDULE_FIELDS.some(field => !isEqual(previous[field], current[field]))
    ) {
      await this.holdsService.rescheduleHolds(manager, account, settings);
    }
    return current;
  }
}
