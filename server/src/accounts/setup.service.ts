import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {Clock} from '../config/clock.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import {ImportService} from '../import/import.service.js';
import {SettingsService} from '../settings/settings.service.js';
import {WatchService} from '../watch/watch.service.js';
import type {SetupRequest} from './account.dto.js';
import {Account} from './account.entity.js';
import {fetchAliasAddresses} from './fetch-alias-addresses.js';
import {lockAccount} from './lock-account.js';

@Injectable()
export class SetupService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly gmailClientFactory: GmailClientFactory,
    private readonly settingsService: SettingsService,
    private readonly importService: ImportService,
    private readonly watchService: WatchService,
  ) {}

  /**
   * Mail before the history cursor belongs to the import, and later mail to the
   * sync. A repeated call only saves the settings.
   */
  async completeSetup(account: Account, request: SetupRequest): Promise<void> {
    const gmail = this.gmailClientFactory.createClient(account);
    const [{historyId}, aliasAddresses] = await Promise.all([
      gmail.getProfile(),
      fetchAliasAddresses(gmail, account),
    ]);

    await this.dataSource.transaction(async manager => {
      const lockedAccount = await lockAccount(manager, account.id);
      await this.settingsService.applyChanges(manager, lockedAccount, request);
      if (lockedAccount.setupCompletedAt) {
        return;
      }
      await manager.update(Account, account.id, {
        gmailHistoryId: historyId,
        aliasAddresses,
        setupCompletedAt: this.clock.now(),
      });
      await this.importService.startImport(manager, account.id);
      await this.watchService.enqueueRenewal(manager, account.id);
    });
  }
}
