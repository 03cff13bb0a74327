import type {GmailCall} from '../../../dev/fakes/gmail/gmail-call.js';

interface HistoryRead {
  timeMs: number;
  cursor: number;
  /** Of the last page. 404 starts a resync. */
  status: number | null;
}

/** What the server knew and when. A read's cursor proves that the history before it was committed. */
export class HistoryReads {
  private readonly reads: HistoryRead[] = [];

  constructor(calls: GmailCall[]) {
    for (const {method, at, query, status} of calls) {
      if (method === 'history.list') {
        const firstPage = query.pageToken ? this.reads.pop() : undefined;
        this.reads.push({
          timeMs: firstPage?.timeMs ?? at.getTime(),
          cursor: Number(query.startHistoryId),
          status,
        });
      }
    }
  }

  /** The start of the last answered read before `timeMs`. */
  findPreviousReadTime(timeMs: number): number | undefined {
    return this.reads.findLast(
      read =>
        read.timeMs <= timeMs && (read.status === 200 || read.status === 404),
    )?.timeMs;
  }

  /** The sync that was running at `timeMs` has ended by the returned time. */
  findNextReadTime(timeMs: number): number | undefined {
    return this.reads.find(read => read.timeMs > timeMs)?.timeMs;
  }

  /** The server has committed the record `historyId` by the returned time. */
  findCommitTime(historyId: number): number | undefined {
    return this.reads.find(read => read.cursor >= historyId)?.timeMs;
  }

  /** The start of the last committed read that did not contain the record `historyId`. */
  findLastReadTimeWithout(historyId: number): number | undefined {
    const cursor = this.findReadOf(historyId)?.cursor;
    return cursor === undefined ? undefined : this.findReadOf(cursor)?.timeMs;
  }

  hasExpiredUnread(historyId: number): boolean {
    return this.findReadOf(historyId)?.status === 404;
  }

  private findReadOf(historyId: number): HistoryRead | undefined {
    return this.reads.findLast(read => read.cursor < historyId);
  }
}
