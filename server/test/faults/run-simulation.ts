import {range, sumBy, uniqBy} from 'es-toolkit';
import path from 'node:path';
import pMap from 'p-map';

import {
  type ServerCluster,
  startCluster,
} from '../../dev/cluster/server-cluster.js';
import {DAY_MS, addMilliseconds} from '../../src/common/durations.js';
import {INBOX} from '../../src/gmail/system-labels.js';
import {TRIAL_DURATION_MS} from '../../src/subscriptions/get-entitlement.js';
import {setUpAccount} from './actions/account-actions.js';
import {isViolation} from './judge/finding.js';
import {type AccountFinding, runCheckpoint} from './run-checkpoint.js';
import {runRound} from './run-round.js';
import type {Scenario} from './scenario.js';
import {SeededRandom} from './seeded-random.js';
import {SimulatedUser} from './simulated-user.js';
import {SimulationState} from './simulation-state.js';

export interface SimulationResult {
  findings: AccountFinding[];
  crashCount: number;
  activityCounts: Record<string, number>;
}

/** These accounts are created early, so that their trials end in the middle of the run. */
const EXPIRING_ACCOUNT_SHARE = 0.2;
const SETUP_CONCURRENCY = 5;
/** Makes every hold due. */
const FINAL_CLOCK_ADVANCE_MS = 8 * DAY_MS;

function getEarlySetupLeadMs({dayCount}: Scenario): number {
  return TRIAL_DURATION_MS - 0.55 * dayCount * DAY_MS;
}

export function startSimulationCluster(
  scenario: Scenario,
  {isReleaseDisabled = false} = {},
): Promise<ServerCluster> {
  return startCluster({
    roles: scenario.roles,
    startTime: addMilliseconds(
      scenario.startTime,
      -getEarlySetupLeadMs(scenario),
    ),
    latencyMs: 20,
    environment: {
      JOB_CONCURRENCY: '15',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      PROVIDER_TIMEOUT_MS: '1500',
    },
    entryPath: isReleaseDisabled
      ? path.join(import.meta.dirname, 'child-entry-without-release.ts')
      : undefined,
  });
}

async function createUsers(
  state: SimulationState,
  scenario: Scenario,
  random: SeededRandom,
): Promise<void> {
  const createUser = (index: number) => {
    const user = new SimulatedUser(
      state.cluster,
      state.activity,
      `user-${index}`,
    );
    state.users.push(user);
    return setUpAccount({user, random: random.createChild()});
  };
  const options = {concurrency: SETUP_CONCURRENCY};
  const expiringCount = scenario.accountCount * EXPIRING_ACCOUNT_SHARE;
  await pMap(range(expiringCount), createUser, options);
  await state.advanceClock(getEarlySetupLeadMs(scenario));
  await pMap(range(expiringCount, scenario.accountCount), createUser, options);
  state.activity.addCount('Accounts', scenario.accountCount);
  state.activity.addCount('Accounts whose trial ends', expiringCount);
}

function countServerActivity({users, cluster, activity}: SimulationState) {
  const changes = users
    .flatMap(user => user.mailbox.labelChanges)
    .filter(change => change.actor === 'client');
  const countChanges = (field: 'addedLabelIds' | 'removedLabelIds') =>
    changes.filter(change => change[field].includes(INBOX)).length;
  activity.addCount('Server: INBOX removals', countChanges('removedLabelIds'));
  activity.addCount('Server: INBOX additions', countChanges('addedLabelIds'));
  activity.addCount('Server: pushes', cluster.fakes.expo.getPushes().length);
}

/** Ends at the first checkpoint that finds a violation. */
export async function runSimulation(
  cluster: ServerCluster,
  scenario: Scenario,
  seed: number,
  onRoundEnd?: (roundNumber: number) => void,
): Promise<SimulationResult> {
  const state = new SimulationState(cluster);
  const random = new SeededRandom(String(seed));
  await createUsers(state, scenario, random);

  const findings: AccountFinding[] = [];
  for (const roundIndex of range(scenario.roundCount)) {
    await runRound(state, scenario, random.createChild(), roundIndex);
    findings.push(...(await runCheckpoint(state)));
    onRoundEnd?.(roundIndex + 1);
    if (findings.some(isViolation)) {
      break;
    }
  }
  if (!findings.some(isViolation)) {
    await state.advanceClock(FINAL_CLOCK_ADVANCE_MS);
    findings.push(...(await runCheckpoint(state)));
  }

  countServerActivity(state);
  return {
    findings: uniqBy(findings, ({kind, target, evidence}) =>
      [kind, target, evidence.mailbox.emailAddress].join(),
    ),
    crashCount: sumBy(cluster.processes, ({crashCount}) => crashCount),
    activityCounts: state.activity.counts,
  };
}
