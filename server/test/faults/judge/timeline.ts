import type {Interval} from './user-record.js';

/** What the harness did to the whole cluster, oldest first. */
export class Timeline {
  /** Kills of a worker and drops of the database connections. */
  readonly interruptions: Interval[] = [];
  readonly clockJumps: Interval[] = [];
  /** When each checkpoint ended. */
  readonly checkpointTimesMs: number[] = [];

  /** Returns what the shared clock showed `durationMs` of real time before `timeMs`. */
  subtractRealTime(timeMs: number, durationMs: number): number {
    let resultMs = timeMs - durationMs;
    for (const {startMs, endMs} of this.clockJumps.toReversed()) {
      if (endMs <= timeMs && endMs > resultMs) {
        resultMs -= endMs - startMs;
      }
    }
    return resultMs;
  }
}
