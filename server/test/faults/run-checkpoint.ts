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
/** Makes a poll due, and ends the lifetime of unconfirmed writes. */
const CLOCK_ADVANCE_PER_TICK_MS = 61 * SECOND_MS;

/** A whole sync must run after `timeMs`, so that no work of this round is left for the next. */
function judgeRecovery(evidence: Evidence, timeMs: number): Finding[] {
  const {historyReads, mailbox, user} = evidence;
  const hasSynced = historyReads.findNextReadTime(
    evidence.getSyncEndTime(timeMs),
  );
  return hasSynced || user.isDeleted
    ? []
    : [{kind: 'stalledSync', target: mailbox.emailAddress}];
}

async function runTick(state: SimulationState): Promise<void> {
  await setTimeout(TICK_INTERVAL_MS / 2);
  await state.advanceClock(CLOCK_ADVANCE_PER_TICK_MS);
  await setTimeout(TICK_INTERVAL_MS / 2);
}

/** Stops the faults, gives the server a bounded time to catch up, and returns the judge's findings. */
export async function runCheckpoint(
  state: SimulationState,
): Promise<AccountFinding[]> {
  const deadline = performance.now() + RECOVERY_TIMEOUT_MS;
  state.users.forEach(user => user.mailbox.faults.clear());
  state.cluster.fakes.expo.clearFaults();
  // Calls that a fault has left unanswered time out during these ticks.
  await runTick(state);
  await runTick(state);
  const recoveryTimeMs = state.nowMs;

  const remainingUsers = new Set(state.users);
  const accountFindings: AccountFinding[] = [];
  while (remainingUsers.size > 0) {
    await runTick(state);
    await Promise.all(
      [...remainingUsers].map(user => user.runSession(() => openApp(user))),
    );
    for (const user of remainingUsers) {
      const evidence = state.collectEvidence(user);
      const findings = [
        ...judgeRecovery(evidence, recoveryTimeMs),
        ...judgeAccount(evidence),
      ];
      if (!findings.some(isOverdueWork) || performance.now() > deadline) {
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
