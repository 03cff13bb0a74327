import {isGmailError} from '../gmail/gmail-error.js';
import type {MailboxHistory} from '../gmail/gmail.types.js';
import {reconstructHistory} from './reconstruct-history.js';
import type {SyncRun} from './sync-run.js';

export interface FetchedHistory extends MailboxHistory {
  /** True when the cursor was stale and `changes` were derived from current labels. */
  isReconstructed: boolean;
}

export async function fetchHistory(
  run: SyncRun,
  cursor: string,
): Promise<FetchedHistory> {
  try {
    return {...(await run.gmail.listHistory(cursor)), isReconstructed: false};
  } catch (error) {
    if (!isGmailError(error, 'notFound')) {
      throw error;
    }
    return {...(await reconstructHistory(run)), isReconstructed: true};
  }
}
