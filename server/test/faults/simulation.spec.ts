import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import type {ServerCluster} from '../../dev/cluster/server-cluster.js';
import {formatFinding} from './format-finding.js';
import {isViolation} from './judge/finding.js';
import {
  type SimulationResult,
  runSimulation,
  startSimulationCluster,
} from './run-simulation.js';
import {SCENARIOS} from './scenario.js';

const SEED = 1;

let cluster: ServerCluster;
let result: SimulationResult;

beforeAll(async () => {
  cluster = await startSimulationCluster(SCENARIOS.small);
});
beforeAll(async () => {
  result = await runSimulation(cluster, SCENARIOS.small, SEED);
});
afterAll(() => cluster.close());

describe('the small fault simulation', () => {
  it('finds no violation', () => {
    expect(result.findings.filter(isViolation).map(formatFinding)).toEqual([]);
  });

  it('makes the server hold and release mail', () => {
    expect(result.activityCounts['Server: INBOX additions']).toBeGreaterThan(
      20,
    );
  });
});
