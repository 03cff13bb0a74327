import {Module} from '@nestjs/common';
import {TerminusModule} from '@nestjs/terminus';

import {GmailModule} from '../gmail/gmail.module.js';
import {HealthController} from './health.controller.js';
import {MetricsController} from './metrics.controller.js';
import {MetricsService} from './metrics.service.js';

@Module({
  imports: [GmailModule, TerminusModule],
  controllers: [HealthController, MetricsController],
  providers: [MetricsService],
})
export class OperationsModule {}
