import {Module} from '@nestjs/common';

import {SortingModule} from '../sorting/sorting.module.js';
import {TriageModule} from '../triage/triage.module.js';
import {PresetsController} from './presets/presets.controller.js';
import {PresetsService} from './presets/presets.service.js';
import {RulePreviewService} from './preview/rule-preview.service.js';
import {RuleListService} from './rule-list.service.js';
import {RulesController} from './rules.controller.js';
import {RulesService} from './rules.service.js';

@Module({
  imports: [SortingModule, TriageModule],
  controllers: [PresetsController, RulesController],
  providers: [
    PresetsService,
    RuleListService,
    RulePreviewService,
    RulesService,
  ],
  exports: [RulesService],
})
export class RulesModule {}
