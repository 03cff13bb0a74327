/** Every job names its account, so that account deletion can erase its jobs. */
export interface JobPayload {
  accountId: string;
}

/** A queue runs one job per account at a time, and merges that account's waiting jobs. */
export interface Queue {
  name: string;
  /** Jobs that one process runs at once. Defaults to, and is capped by, JOB_CONCURRENCY. */
  maxConcurrency?: number;
}

export type JobHandler = (payload: JobPayload) => Promise<void>;
