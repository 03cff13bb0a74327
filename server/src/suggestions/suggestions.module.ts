import {Module} from '@nestjs/common';

import {RulesModule} from '../rules/rules.module.js';
import {AnalysisClient} from './analysis/analysis.client.js';
import {NightlySuggestionsWorker} from './nightly-suggestions.worker.js';
import {SuggestionRefreshService} from './suggestion-refresh.service.js';
import {SuggestionsController} from './suggestions.controller.js';
import {SuggestionsService} from './suggestions.service.js';

@Module({
  imports: [RulesModule],
  controllers: [SuggestionsController],
  providers: [
    AnalysisClient,
    NightlySuggestionsWorker,
    SuggestionRefreshService,
    SuggestionsService,
  ],
})
export class SuggestionsModule {}
