import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';
import {PushModule} from '../push/push.module.js';
import {SentMailModule} from '../sent-mail/sent-mail.module.js';
import {SortingModule} from '../sorting/sorting.module.js';
import {TriageModule} from '../triage/triage.module.js';
import {LabelWriterService} from './label-writer.service.js';
import {MirrorService} from './mirror.service.js';
import {NewMailService} from './new-mail.service.js';
import {ReleasesService} from './releases.service.js';
import {SyncSchedulerService} from './sync-scheduler.service.js';
import {SyncService} from './sync.service.js';
import {TeardownService} from './teardown.service.js';

@Module({
  imports: [
    GmailModule,
    PushModule,
    SentMailModule,
    SortingModule,
    TriageModule,
  ],
  providers: [
    LabelWriterService,
    MirrorService,
    NewMailService,
    ReleasesService,
    SyncSchedulerService,
    SyncService,
    TeardownService,
  ],
})
export class SyncModule {}
