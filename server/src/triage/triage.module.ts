import {Module} from '@nestjs/common';

import {SortingModule} from '../sorting/sorting.module.js';
import {HoldsService} from './holds.service.js';
import {MessageActionsService} from './message-actions.service.js';
import {TriageController} from './triage.controller.js';

@Module({
  imports: [SortingModule],
  controllers: [TriageController],
  providers: [HoldsService, MessageActionsService],
  exports: [HoldsService],
})
export class TriageModule {}
