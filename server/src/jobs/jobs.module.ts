import {Global, Module} from '@nestjs/common';

import {Config} from '../config/config.js';
import {JobDataSource} from '../database/job-data-source.js';
import {JobQueue} from './job-queue.service.js';
import {Scheduler} from './scheduler.service.js';

@Global()
@Module({
  providers: [
    {
      provide: JobDataSource,
      inject: [Config],
      useFactory: ({databaseUrl, databasePoolSize}: Config) =>
        new JobDataSource(databaseUrl, databasePoolSize).initialize(),
    },
    JobQueue,
    Scheduler,
  ],
  exports: [JobDataSource, JobQueue, Scheduler],
})
export class JobsModule {}
