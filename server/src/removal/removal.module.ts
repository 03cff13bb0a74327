import {Module} from '@nestjs/common';

import {TriageModule} from '../triage/triage.module.js';
import {AccountRemovalService} from './account-removal.service.js';
import {RetentionService} from './retention.service.js';

@Module({
  imports: [TriageModule],
  providers: [AccountRemovalService, RetentionService],
  exports: [AccountRemovalService],
})
export class RemovalModule {}
