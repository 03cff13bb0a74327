import type {ServerCluster} from '../../dev/cluster/server-cluster.js';
import {ActivityCounter} from './activity-counter.js';
import {Evidence} from './judge/evidence.js';
import {Timeline} from './judge/timeline.js';
import type {SimulatedUser} from './simulated-user.js';

export class SimulationState {
  readonly users: SimulatedUser[] = [];
  readonly timeline = new Timeline();
  readonly activity = new ActivityCounter();

  constructor(readonly cluster: ServerCluster) {}

  get nowMs(): number {
    return this.cluster.fakes.clock.now().getTime();
  }

  /** Deferred writes take effect first, because Gmail applies none after more than a minute. */
  async advanceClock(durationMs: number): Promise<void> {
    for (const {mailbox} of this.users) {
      await mailbox.faults.applyDeferredWrites();
    }
    await this.cluster.fakes.clock.advanceBy(durationMs);
    const endMs = this.nowMs;
    this.timeline.clockJumps.push({startMs: endMs - durationMs, endMs});
  }

  collectEvidence({mailbox, pushToken, record}: SimulatedUser): Evidence {
    return new Evidence(
      mailbox,
      this.cluster.fakes.expo.getPushes(pushToken),
      record,
      this.timeline,
      this.nowMs,
    );
  }
}
