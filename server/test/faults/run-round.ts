import {range, sum} from 'es-toolkit';
import {setTimeout} from 'node:timers/promises';

import {DAY_MS} from '../../src/common/durations.js';
import {deleteAccount} from './actions/account-actions.js';
import {injectProcessFaults} from './process-faults.js';
import {runBurst} from './run-burst.js';
import type {Scenario} from './scenario.js';
import type {SeededRandom} from './seeded-random.js';
import type {SimulatedUser} from './simulated-user.js';
import type {SimulationState} from './simulation-state.js';

/** 30 messages cause a `batchModify` and a push summary; 250 exceed one minute's reads. */
const BURST_SIZE_WEIGHTS = [
  [600, 1],
  [300, 3],
  [80, 8],
  [20, 30],
  [0.5, 250],
] as const;
/** Relative to a jump of hours, which ends the lifetime of every unconfirmed write. */
const SHORT_JUMP_WEIGHT = 0.001;
const ROUNDS_PER_DELETION = 2;

function drawBurstSizes(random: SeededRandom, messageCount: number): number[] {
  const sizes: number[] = [];
  while (sum(sizes) < messageCount) {
    const size = random.drawWeightedItem<number>(BURST_SIZE_WEIGHTS);
    sizes.push(Math.min(size, messageCount - sum(sizes)));
  }
  return sizes;
}

/** Advances the clock by one round, in alternating jumps of seconds and of hours. */
async function runClock(
  state: SimulationState,
  scenario: Scenario,
  random: SeededRandom,
): Promise<void> {
  const simulatedMs = (scenario.dayCount * DAY_MS) / scenario.roundCount;
  const weights = range(scenario.stepsPerRound).map(
    index => random.drawFraction() * (index % 2 === 0 ? SHORT_JUMP_WEIGHT : 1),
  );
  for (const weight of weights) {
    await setTimeout(scenario.stepDurationMs);
    await state.advanceClock(Math.round((simulatedMs * weight) / sum(weights)));
  }
}

/** Runs the mail, the users, the faults and the clock concurrently, without waiting for the server. */
export async function runRound(
  state: SimulationState,
  scenario: Scenario,
  random: SeededRandom,
  roundIndex: number,
): Promise<void> {
  const durationMs = scenario.stepsPerRound * scenario.stepDurationMs;
  const runAtRandomTime = async (
    task: (user: SimulatedUser, taskRandom: SeededRandom) => Promise<void>,
  ) => {
    const taskRandom = random.createChild();
    await setTimeout(taskRandom.drawInteger(0, durationMs));
    const users = state.users.filter(user => !user.record.isDeleted);
    await task(taskRandom.drawItem(users), taskRandom);
  };

  const messageCount = scenario.messageCount / scenario.roundCount;
  const tasks = drawBurstSizes(random, messageCount).map(size =>
    runAtRandomTime((user, taskRandom) =>
      runBurst({user, random: taskRandom}, size),
    ),
  );
  tasks.push(runClock(state, scenario, random.createChild()));
  if (roundIndex % ROUNDS_PER_DELETION === 0) {
    tasks.push(
      runAtRandomTime(user => user.runSession(() => deleteAccount(user))),
    );
  }
  if (scenario.hasProcessFaults) {
    tasks.push(injectProcessFaults(state, random.createChild(), roundIndex));
  }
  await Promise.all(tasks);
}
