import {Clock} from '../src/config/clock.js';

/** Real time plus an offset. It keeps running and never moves backward. */
export class AdjustableClock extends Clock {
  private readonly advanceListeners: (() => Promise<void>)[] = [];

  constructor(private currentOffsetMs = 0) {
    super();
  }

  static startAt(startTime: Date): AdjustableClock {
    return new AdjustableClock(startTime.getTime() - Date.now());
  }

  get offsetMs(): number {
    return this.currentOffsetMs;
  }

  override now(): Date {
    return new Date(Date.now() + this.currentOffsetMs);
  }

  onBeforeAdvance(listener: () => Promise<void>): void {
    this.advanceListeners.push(listener);
  }

  async advanceBy(durationMs: number): Promise<void> {
    if (durationMs < 0) {
      throw new RangeError(`durationMs must not be negative: ${durationMs}`);
    }
    for (const listener of this.advanceListeners) {
      await listener();
    }
    this.currentOffsetMs += durationMs;
  }

  advanceTo(time: Date): Promise<void> {
    return this.advanceBy(time.getTime() - this.now().getTime());
  }
}
