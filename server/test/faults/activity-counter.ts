/** Counts what a run did, for its report. */
export class ActivityCounter {
  readonly counts: Record<string, number> = {};

  addCount(name: string, count = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + count;
  }
}
