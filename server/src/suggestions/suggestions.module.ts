import {Module} from '@nestjs/common';

import {RulesModule} from '../rules/rules.module.js';
import {AnalysisClient} from './analysis/analysis-client.js';
import {NightlySuggestionsService} from './nightly-suggestions.service.js';
import {SuggestionRefreshService} from './suggestion-refresh.service.js';
import {SuggestionsController} from './suggestions.controller.js';
import {SuggestionsService} from './suggestions.service.js';

@Module({
  imports: [RulesModule],
  controllers: [SuggestionsController],
  providers: [
    AnalysisClient,
    NightlySuggestionsService,
    SuggestionRefreshService,
    SuggestionsService,
  ],
})
export class SuggestionsModule {}
