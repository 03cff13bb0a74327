import type {DevStack} from './dev-stack.js';

/** Tells the parent process, if there is one, that the stack is ready. */
export function announceStack(stack: DevStack): void {
  if (process.connected) {
    process.send?.({apiUrl: stack.apiUrl, fakesUrl: stack.fakes.url});
  }
}

/** Resolves on a termination signal, or when the parent process disconnects. */
export function waitForStopRequest(): Promise<void> {
  return new Promise(resolve => {
    for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) {
      process.on(eventName, () => resolve());
    }
    // The `disconnect` listener would otherwise keep the process alive after cleanup.
    process.channel?.unref();
  });
}
