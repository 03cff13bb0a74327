import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, type EntityManager, LessThanOrEqual} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {createMailboxJobHandler} from '../accounts/create-mailbox-job-handler.js';
import {lockAccount} from '../accounts/lock-account.js';
import {MINUTE_MS, SECOND_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import type {Queue} from '../jobs/queue.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {ImportItem} from './import-item.entity.js';
import type {ImportProgressDto} from './import-progress.dto.js';
import {appendCharge, computeQuotaAvailableAt} from './import-quota.js';
import {ImportState} from './import-state.entity.js';
import {type ImportStep, ImportSteps} from './import-steps.js';
import {ImportedFactsService} from './imported-facts.service.js';

const IMPORT_QUEUE: Queue = {
  name: 'import-mailbox',
  maxConcurrency: 10,
};
/** A step that has not succeeded by then is enqueued again. */
const STEP_TIMEOUT_MS = MINUTE_MS;

/** Runs the import as one job per step. While it waits, only `resumeAt` refers to it. */
@Injectable()
export class ImportService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly scheduler: Scheduler,
    private readonly importSteps: ImportSteps,
    private readonly importedFactsService: ImportedFactsService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.jobQueue.registerWorker(
      IMPORT_QUEUE,
      createMailboxJobHandler(this.dataSource, this.jobQueue, account =>
        this.advanceImport(account),
      ),
    );
    this.scheduler.registerTask({
      name: 'resume-imports',
      intervalMs: SECOND_MS,
      run: now => this.enqueueDueImports(now),
    });
  }

  async startImport(manager: EntityManager, accountId: string): Promise<void> {
    await manager.insert(ImportState, {
      accountId,
      listingSource: 'inbox',
      quotaCharges: [],
    });
    await this.enqueueStep(manager, accountId);
  }

  /** Returns null before Setup. */
  async getProgress(accountId: string): Promise<ImportProgressDto | null> {
    const {manager} = this.dataSource;
    const state = await manager.findOneBy(ImportState, {accountId});
    if (!state) {
      return null;
    }
    const isComplete = state.resumeAt === null;
    const remainingCount = isComplete
      ? 0
      : await manager.countBy(ImportItem, {accountId, finished: false});
    return {
      importedCount: state.importedCount,
      totalCount: state.importedCount + remainingCount,
      isComplete,
    };
  }

  private async advanceImport(account: Account): Promise<void> {
    const state = await this.dataSource.manager.findOneByOrFail(ImportState, {
      accountId: account.id,
    });
    if (state.resumeAt === null) {
      return;
    }
    const step = await this.importSteps.findNextStep(account, state);
    if (!step) {
      return this.completeImport(account.id);
    }
    const resumeAt = await this.runStep(state, step);
    await this.dataSource.transaction(async manager => {
      await lockAccount(manager, account.id);
      if (resumeAt <= this.clock.now()) {
        await this.enqueueStep(manager, account.id);
      } else {
        await manager.update(ImportState, {accountId: account.id}, {resumeAt});
      }
    });
  }

  private completeImport(accountId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const account = await lockAccount(manager, accountId);
      await this.importedFactsService.updateFacts(manager, account);
      await manager.delete(ImportItem, {accountId});
      await manager.update(ImportState, {accountId}, {resumeAt: null});
    });
  }

  /** Runs `step` if the quota allows it. Returns the time at which to continue. */
  private async runStep(
    {accountId, quotaCharges}: ImportState,
    step: ImportStep,
  ): Promise<Date> {
    const now = this.clock.now();
    const quotaAvailableAt = computeQuotaAvailableAt(
      quotaCharges,
      step.quotaUnits,
      now,
    );
    if (quotaAvailableAt > now) {
      return quotaAvailableAt;
    }
    try {
      const {delayMs} = await step.run();
      return addMilliseconds(this.clock.now(), delayMs);
    } finally {
      await this.dataSource.manager.update(
        ImportState,
        {accountId},
        {
          quotaCharges: appendCharge(
            quotaCharges,
            step.quotaUnits,
            this.clock.now(),
          ),
        },
      );
    }
  }

  private async enqueueStep(
    manager: EntityManager,
    accountId: string,
  ): Promise<void> {
    await manager.update(
      ImportState,
      {accountId},
      {resumeAt: addMilliseconds(this.clock.now(), STEP_TIMEOUT_MS)},
    );
    await this.jobQueue.enqueue(IMPORT_QUEUE, {accountId}, {manager});
  }

  private async enqueueDueImports(now: Date): Promise<void> {
    const result = await this.dataSource.manager.update(
      ImportState,
      {resumeAt: LessThanOrEqual(now)},
      {resumeAt: addMilliseconds(now, STEP_TIMEOUT_MS)},
      {returning: ['accountId']},
    );
    const states: Pick<ImportState, 'accountId'>[] = result.raw;
    await this.jobQueue.enqueueForAccounts(
      IMPORT_QUEUE,
      states.map(state => state.accountId),
    );
  }
}
