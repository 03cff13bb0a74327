import type {Config} from '../../src/config/config.js';

export interface Scenario {
  roles: Config['processRole'][];
  accountCount: number;
  messageCount: number;
  startTime: Date;
  dayCount: number;
  /** Each round ends with a checkpoint. */
  roundCount: number;
  /** Each step ends with a clock jump. */
  stepsPerRound: number;
  /** Real time. */
  stepDurationMs: number;
  /** Each round drops the database connections and kills every worker once. */
  hasProcessFaults: boolean;
}

/** Daylight-saving time begins on 14 March 2027 in North America and on 28 March in Europe. */
export const SCENARIOS = {
  full: {
    roles: ['api', 'worker', 'worker'],
    accountCount: 50,
    messageCount: 10_000,
    startTime: new Date('2027-03-10T00:00:00Z'),
    dayCount: 21,
    roundCount: 10,
    stepsPerRound: 12,
    stepDurationMs: 1800,
    hasProcessFaults: true,
  },
  small: {
    roles: ['all'],
    accountCount: 5,
    messageCount: 200,
    startTime: new Date('2027-03-12T00:00:00Z'),
    dayCount: 4,
    roundCount: 1,
    stepsPerRound: 12,
    stepDurationMs: 800,
    hasProcessFaults: false,
  },
} satisfies Record<string, Scenario>;
