import {Module} from '@nestjs/common';

import {TriageModule} from '../triage/triage.module.js';
import {SettingsController} from './settings.controller.js';
import {SettingsService} from './settings.service.js';

@Module({
  imports: [TriageModule],
  controllers: [SettingsController],
  providers: [SettingsService],
  exports: [SettingsService],
})
export class SettingsModule {}
