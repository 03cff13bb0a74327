import {closeSync, openSync, readSync, writeSync} from 'node:fs';

import {Clock} from '../../src/config/clock.js';
import {AdjustableClock} from '../adjustable-clock.js';

/** Keeps its offset in a file, so that an advance reaches every process at the same instant. */
export class SharedClock extends AdjustableClock {
  private readonly fileDescriptor: number;

  constructor(
    readonly filePath: string,
    startTime: Date,
  ) {
    super(startTime.getTime() - Date.now());
    this.fileDescriptor = openSync(filePath, 'w');
    this.writeOffset();
  }

  override async advanceBy(durationMs: number): Promise<void> {
    await super.advanceBy(durationMs);
    this.writeOffset();
  }

  close(): void {
    closeSync(this.fileDescriptor);
  }

  private writeOffset(): void {
    writeSync(this.fileDescriptor, Float64Array.of(this.offsetMs), 0, null, 0);
  }
}

/** The view of a `SharedClock` from another process. */
export class SharedClockReader extends Clock {
  private readonly fileDescriptor: number;
  private readonly offset = new Float64Array(1);

  constructor(filePath: string) {
    super();
    this.fileDescriptor = openSync(filePath, 'r');
  }

  override now(): Date {
    readSync(this.fileDescriptor, this.offset, {position: 0});
    const [offsetMs = 0] = this.offset;
    return new Date(Date.now() + offsetMs);
  }
}
