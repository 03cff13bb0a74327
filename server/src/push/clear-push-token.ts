import type {DataSource} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {Settings} from '../settings/settings.entity.js';

/** Handles `DeviceNotRegistered`. Does nothing if the account has since registered another token. */
export function clearPushToken(
  dataSource: DataSource,
  accountId: string,
  pushToken: string,
  now: Date,
): Promise<void> {
  return dataSource.transaction(async manager => {
    await lockAccount(manager, accountId);
    const {affected} = await manager.update(
      Settings,
      {accountId, pushToken},
      {pushToken: null},
    );
    if (affected) {
      await manager.update(Account, accountId, {deviceLostAt: now});
    }
  });
}
