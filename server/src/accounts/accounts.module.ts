import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';
import {ImportModule} from '../import/import.module.js';
import {RemovalModule} from '../removal/removal.module.js';
import {SettingsModule} from '../settings/settings.module.js';
import {SortingModule} from '../sorting/sorting.module.js';
import {SyncRequestsModule} from '../sync/sync-requests.module.js';
import {WatchModule} from '../watch/watch.module.js';
import {AccountsController} from './accounts.controller.js';
import {AccountsService} from './accounts.service.js';
import {SetupService} from './setup.service.js';

@Module({
  imports: [
    GmailModule,
    ImportModule,
    RemovalModule,
    SettingsModule,
    SortingModule,
    SyncRequestsModule,
    WatchModule,
  ],
  controllers: [AccountsController],
  providers: [AccountsService, SetupService],
})
export class AccountsModule {}
