import {Global, Module} from '@nestjs/common';

import {JobQueue} from './job-queue.service.js';
import {Scheduler} from './scheduler.service.js';

@Global()
@Module({providers: [JobQueue, Scheduler], exports: [JobQueue, Scheduler]})
export class JobsModule {}
