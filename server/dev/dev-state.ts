import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {deserialize, serialize} from 'node:v8';

import {
  type Fakes,
  type FakesState,
  getFakesState,
} from './fakes/create-fakes.js';

/** The providers' side of the development database: mailboxes, grants and the time. */
export interface DevState {
  clockOffsetMs: number;
  fakes: FakesState;
}

const STATE_DIRECTORY = path.join(import.meta.dirname, '../.dev-state');
const RESTART_HISTORY_ID_GAP = 1_000_000;

function getStatePath(databaseName: string): string {
  return path.join(STATE_DIRECTORY, `${encodeURIComponent(databaseName)}.bin`);
}

export function loadDevState(databaseName: string): DevState | undefined {
  const statePath = getStatePath(databaseName);
  if (!existsSync(statePath)) {
    return undefined;
  }
  const state = deserialize(readFileSync(statePath)) as DevState;
  // After a crash, a cursor in the database can be ahead of the saved history.
  for (const mailbox of state.fakes.mailboxes) {
    mailbox.historyId += RESTART_HISTORY_ID_GAP;
  }
  return state;
}

export function saveDevState(databaseName: string, fakes: Fakes): void {
  const state: DevState = {
    clockOffsetMs: fakes.clock.offsetMs,
    fakes: getFakesState(fakes),
  };
  const statePath = getStatePath(databaseName);
  mkdirSync(STATE_DIRECTORY, {recursive: true});
  writeFileSync(`${statePath}.tmp`, serialize(state));
  renameSync(`${statePath}.tmp`, statePath);
}
