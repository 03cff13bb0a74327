import type {Queue} from '../jobs/queue.js';

export const PUSH_QUEUE: Queue = {
  name: 'send-pushes',
  maxConcurrency: 25,
};

/** Keeps a mass release from delaying Now pushes. */
export const MESSAGE_PUSH_PRIORITY = 1;

export const RECEIPT_QUEUE: Queue = {
  name: 'check-push-receipts',
  maxConcurrency: 1,
};
