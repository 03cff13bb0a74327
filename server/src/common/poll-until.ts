import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Resolves once `isDone` returns true or `timeoutMs` has passed, whichever is first. */
export async function pollUntil(
  isDone: () => Promise<boolean>,
  timeoutMs: number,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  do {
    await sleep(POLL_INTERVAL_MS);
  } while (!(await isDone()) && performance.now() < deadline);
}
