import {setTimeout} from 'node:timers/promises';

/** The delay that the fakes add to each provider call. `delayMs` can change while they run. */
export class Latency {
  constructor(public delayMs = 0) {}

  async wait(): Promise<void> {
    if (this.delayMs > 0) {
      await setTimeout(this.delayMs);
    }
  }
}
