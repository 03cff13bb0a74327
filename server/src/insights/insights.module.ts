import {Module} from '@nestjs/common';

import {SortingModule} from '../sorting/sorting.module.js';
import {InsightsController} from './insights.controller.js';
import {InsightsService} from './insights.service.js';

@Module({
  imports: [SortingModule],
  controllers: [InsightsController],
  providers: [InsightsService],
})
export class InsightsModule {}
