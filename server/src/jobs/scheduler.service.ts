import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {Config} from '../config/config.js';

const TICK_INTERVAL_MS = 250;

export interface ScheduledTask {
  name: string;
  /** Measured on the Clock. */
  intervalMs: number;
  /** Selects due work by comparing columns with `now`, and leaves slow work to jobs. */
  run(now: Date): Promise<void>;
}

/** Runs periodic tasks in worker processes, each in one process at a time. */
@Injectable()
export class Scheduler implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(Scheduler.name);
  private readonly nextRunTimes = new Map<ScheduledTask, Date>();
  private timer?: NodeJS.Timeout;
  private currentTick?: Promise<void>;

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
  ) {}

  registerTask(task: ScheduledTask): void {
    this.nextRunTimes.set(task, this.clock.now());
  }

  onApplicationBootstrap(): void {
    if (this.config.processRole === 'api') {
      return;
    }
    this.timer = setInterval(() => {
      this.currentTick ??= this.runDueTasks().finally(() => {
        this.currentTick = undefined;
      });
    }, TICK_INTERVAL_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.currentTick;
  }

  private async runDueTasks(): Promise<void> {
    for (const [task, nextRunAt] of this.nextRunTimes) {
      const now = this.clock.now();
      if (nextRunAt <= now) {
        this.nextRunTimes.set(task, addMilliseconds(now, task.intervalMs));
        await this.runExclusively(task, now).catch((error: unknown) =>
          this.logger.error(
            {err: error, taskName: task.name},
            'Scheduled task failed',
          ),
        );
      }
    }
  }

  private runExclusively(task: ScheduledTask, now: Date): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const [{isLocked}] = await manager.query<[{isLocked: boolean}]>(
        'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "isLocked"',
        [task.name],
      );
      if (isLocked) {
        await task.run(now);
      }
    });
  }
}
