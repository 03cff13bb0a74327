import {Module} from '@nestjs/common';

import {GmailModule} from '../gmail/gmail.module.js';
import {SentMailModule} from '../sent-mail/sent-mail.module.js';
import {SortingModule} from '../sorting/sorting.module.js';
import {ImportSteps} from './import-steps.js';
import {ImportService} from './import.service.js';
import {ImportedFactsService} from './imported-facts.service.js';
import {MessageImporter} from './message-importer.js';

@Module({
  imports: [GmailModule, SentMailModule, SortingModule],
  providers: [
    ImportedFactsService,
    ImportService,
    ImportSteps,
    MessageImporter,
  ],
  exports: [ImportService, MessageImporter],
})
export class ImportModule {}
