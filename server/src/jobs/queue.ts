/** Every job names its account, so that account deletion can erase its jobs. */
export interface JobPayload {
  accountId: string;
}

export interface Queue<Payload extends JobPayload = JobPayload> {
  name: string;
  /** Runs one job per account at a time, and merges that account's waiting jobs. */
  isCoalesced: boolean;
  /** Jobs that one process runs at once. Defaults to, and is capped by, JOB_CONCURRENCY. */
  maxConcurrency?: number;
  /** Carries the payload type only; never set. */
  payloadType?: Payload;
}

export type JobHandler<Payload extends JobPayload> = (
  payload: Payload,
) => Promise<void>;
