import {setTimeout} from 'node:timers/promises';

type Falsy = false | 0 | '' | null | undefined;

const POLL_INTERVAL_MS = 25;

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  condition: () => Value | Falsy | Promise<Value | Falsy>,
  {timeoutMs = 20_000, description = condition.toString()} = {},
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await condition();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${description}`);
}
