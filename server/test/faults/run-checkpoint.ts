import {setImmediate, setTimeout} from 'node:timers/promises';

import {SECOND_MS} from '../../src/common/durations.js';
import {openApp} from './actions/account-actions.js';
import type {Evidence} from './judge/evidence.js';
import {type Finding, isOverdueWork} from './judge/finding.js';
import {judgeAccount} from './judge/judge-account.js';
import type {SimulationState} from './simulation-state.js';

export interface AccountFinding extends Finding {
  evidence: Evidence;
}

/** Real time. pg-boss needs up to 15 s to take a job back from a killed worker. */
const RECOVERY_TIMEOUT_MS = 45 * SECOND_MS;
const TICK_INTERVAL_MS = SECOND_MS;
/** Lets polls and the retries of unconfirmed writes become due. */
const CLOCK_ADVANCE_PER_TICK_MS = 30 * SECOND_MS;

/** Stops the faults, gives the server a bounded time to catch up, and returns the judge's findings. */
export async function runCheckpoint(
  state: SimulationState,
): Promise<AccountFinding[]> {
  state.users.forEach(user => user.mailbox.faults.clear());
  const deadline = performance.now() + RECOVERY_TIMEOUT_MS;
  const remainingUsers = new Set(state.users);
  const accountFindings: AccountFinding[] = [];
  while (remainingUsers.size > 0) {
    await state.advanceClock(CLOCK_ADVANCE_PER_TICK_MS);
    await setTimeout(TICK_INTERVAL_MS);
    for (const user of remainingUsers) {
      const evidence = state.collectEvidence(user);
      const findings = judgeAccount(evidence);
      if (findings.some(isOverdueWork) && performance.now() < deadline) {
        await user.runSession(() => openApp(user));
      } else {
        accountFindings.push(
          ...findings.map(finding => ({...finding, evidence})),
        );
        remainingUsers.delete(user);
      }
      // The fakes share this event loop.
      await setImmediate();
    }
  }
  state.timeline.checkpointTimesMs.push(state.nowMs);
  return accountFindings;
}
