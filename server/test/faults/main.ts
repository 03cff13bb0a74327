import {setTimeout} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {prettifyError, z} from 'zod';

import {waitForStopRequest} from '../../dev/process-lifecycle.js';
import {MINUTE_MS, SECOND_MS} from '../../src/common/durations.js';
import {isViolation} from './judge/finding.js';
import {printReport} from './print-report.js';
import {runSimulation, startSimulationCluster} from './run-simulation.js';
import {SCENARIOS} from './scenario.js';

const RUN_TIMEOUT_MS = 15 * MINUTE_MS;

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  scenario: z.enum(['full', 'small']).default('full'),
  'disable-release': z.boolean().default(false),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const {values} = parseArgs({
    options: {
      seed: {type: 'string'},
      scenario: {type: 'string'},
      'disable-release': {type: 'boolean'},
    },
  });
  const {data, error} = optionsSchema.safeParse(values);
  if (error) {
    console.error(prettifyError(error));
    process.exit(2);
  }
  return data;
}

function formatElapsedTime(): string {
  return `${Math.round(performance.now() / SECOND_MS)} s`;
}

async function rejectOnAbort(stopRequest: Promise<void>): Promise<never> {
  throw new Error(
    await Promise.race([
      setTimeout(RUN_TIMEOUT_MS, `The run exceeded ${RUN_TIMEOUT_MS} ms`),
      stopRequest.then(() => 'The run was stopped by a signal'),
    ]),
  );
}

const options = parseOptions();
const stopRequest = waitForStopRequest();
const scenario = SCENARIOS[options.scenario];
const cluster = await startSimulationCluster(scenario, {
  isReleaseDisabled: options['disable-release'],
});
let hasPassed = false;
try {
  const result = await Promise.race([
    runSimulation(cluster, scenario, options.seed, roundNumber =>
      console.log(
        `Round ${roundNumber} of ${scenario.roundCount} ended after ${formatElapsedTime()}`,
      ),
    ),
    rejectOnAbort(stopRequest),
  ]);
  printReport(result);
  hasPassed = result.crashCount === 0 && !result.findings.some(isViolation);
} catch (error) {
  console.error(error);
}
await cluster.close();
console.log(
  `\nSeed ${options.seed} ${hasPassed ? 'passed' : 'FAILED'} after ${formatElapsedTime()}`,
);
process.exit(hasPassed ? 0 : 1);
