import type {Clock} from '../../../src/config/clock.js';
import {FakeGmailError} from './gmail-error.js';

const WINDOW_MS = 60_000;
const UNITS_PER_WINDOW = 6000;

/** Gmail's per-user quota, which applies to a fixed window. */
export class QuotaMeter {
  /** An exempt mailbox is still metered, but never refused. */
  isExempt = false;
  private callCount = 0;
  private quotaUnits = 0;
  private window = {index: 0, units: 0};

  constructor(private readonly clock: Clock) {}

  /** Cumulative. A refused call counts as a call and costs no units. */
  get usage(): {callCount: number; quotaUnits: number} {
    return {callCount: this.callCount, quotaUnits: this.quotaUnits};
  }

  chargeCall(units: number): void {
    this.callCount += 1;
    const index = Math.floor(this.clock.now().getTime() / WINDOW_MS);
    if (index !== this.window.index) {
      this.window = {index, units: 0};
    }
    if (!this.isExempt && this.window.units + units > UNITS_PER_WINDOW) {
      throw new FakeGmailError('rateLimitExceeded');
    }
    this.window.units += units;
    this.quotaUnits += units;
  }
}
