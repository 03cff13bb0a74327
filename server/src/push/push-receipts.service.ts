import {Injectable, Logger, type OnModuleInit} from '@nestjs/common';
import type {ExpoPushReceipt} from 'expo-server-sdk';
import {DataSource} from 'typeorm';

import {DAY_MS, MINUTE_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {clearPushToken} from './clear-push-token.js';
import {ExpoClient} from './expo-client.js';
import {PushOutbox, type SentPush} from './push-outbox.js';
import {RECEIPT_QUEUE} from './push.queue.js';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** Expo keeps a receipt this long. It also bounds resending. */
const MAX_ENTRY_AGE_MS = DAY_MS;
const TRANSIENT_ERROR_CODES = [
  'MessageRateExceeded',
  'ExpoError',
  'ProviderError',
];
/** One job serves every account, because one call to Expo returns 300 receipts. */
const RECEIPT_JOB_PAYLOAD = {accountId: 'all'};

function getErrorCode(
  receipt: ExpoPushReceipt | undefined,
): string | undefined {
  return receipt?.status === 'error'
    ? (receipt.details?.error ?? 'ExpoError')
    : undefined;
}

function selectEntryAction(
  push: SentPush,
  receipt: ExpoPushReceipt | undefined,
  now: Date,
): 'keep' | 'resend' | 'remove' {
  if (addMilliseconds(push.createdAt, MAX_ENTRY_AGE_MS) <= now) {
    return 'remove';
  }
  if (!receipt) {
    return 'keep';
  }
  const errorCode = getErrorCode(receipt);
  return errorCode && TRANSIENT_ERROR_CODES.includes(errorCode)
    ? 'resend'
    : 'remove';
}

/** Learns whether Apple or Google accepted each push that Expo accepted. */
@Injectable()
export class PushReceiptsService implements OnModuleInit {
  private readonly logger = new Logger(PushReceiptsService.name);

  constructor(
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
    private readonly jobQueue: JobQueue,
    private readonly scheduler: Scheduler,
    private readonly outbox: PushOutbox,
    private readonly expoClient: ExpoClient,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.jobQueue.registerWorker(RECEIPT_QUEUE, () =>
      this.checkReceipts(),
    );
    this.scheduler.registerTask({
      name: 'enqueue-receipt-check',
      intervalMs: MINUTE_MS,
      run: now => this.enqueueReceiptCheck(now),
    });
  }

  private async enqueueReceiptCheck(now: Date): Promise<void> {
    if (
      await this.outbox.hasSentPushes(addMilliseconds(now, -RECEIPT_DELAY_MS))
    ) {
      await this.jobQueue.enqueue(RECEIPT_QUEUE, RECEIPT_JOB_PAYLOAD);
    }
  }

  private async checkReceipts(): Promise<void> {
    const now = this.clock.now();
    const pushes = await this.outbox.listSentPushes(
      addMilliseconds(now, -RECEIPT_DELAY_MS),
    );
    const receipts = await this.expoClient.getReceipts(
      pushes.map(push => push.ticketId),
    );
    for (const {accountId, pushToken, ticketId} of pushes) {
      const errorCode = getErrorCode(receipts[ticketId]);
      if (errorCode === 'DeviceNotRegistered') {
        await clearPushToken(this.dataSource, accountId, pushToken, now);
      } else if (errorCode) {
        this.logger.error(
          {accountId, errorCode},
          'A push receipt reports an error',
        );
      }
    }
    const {resend = [], remove = []} = Object.groupBy(pushes, push =>
      selectEntryAction(push, receipts[push.ticketId], now),
    );
    await this.outbox.updateEntries(
      resend.flatMap(push => push.entryIds),
      {sentAt: null, ticketId: null, pushToken: null},
    );
    await this.outbox.deleteEntries(remove.flatMap(push => push.entryIds));
  }
}
