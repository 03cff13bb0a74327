import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';

import type {Config} from '../../src/config/config.js';
import type {ResourceUsage, StartRequest} from './run-child-process.js';

/** One server process, which can be stopped and started again. */
export class ServerProcess {
  /** Exits that `stop` did not cause. */
  crashCount = 0;
  url = '';
  private child: ChildProcess | undefined;

  constructor(
    private readonly entryPath: string,
    private readonly nodeOptions: string[],
    private readonly startRequest: StartRequest,
  ) {}

  get role(): Config['processRole'] {
    return this.startRequest.config.processRole;
  }

  /** Undefined while the process is not running. */
  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves when the process is listening. */
  async start(): Promise<void> {
    const child = fork(this.entryPath, {
      execArgv: this.nodeOptions,
      serialization: 'advanced',
    });
    this.child = child;
    child.once('exit', () => {
      this.child = undefined;
      this.crashCount += child.killed ? 0 : 1;
    });
    this.url = await this.sendRequest<string>(this.startRequest);
  }

  /** Resolves when the process has exited. SIGTERM shuts it down gracefully. */
  async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): Promise<void> {
    if (this.child) {
      const exit = once(this.child, 'exit');
      this.child.kill(signal);
      await exit;
    }
  }

  getResourceUsage(): Promise<ResourceUsage> {
    return this.sendRequest({});
  }

  private sendRequest<Response>(request: object): Promise<Response> {
    const {child} = this;
    return new Promise((resolve, reject) => {
      const rejectRequest = () =>
        reject(new Error(`The process with role ${this.role} is not running`));
      if (!child) {
        return rejectRequest();
      }
      child.once('exit', rejectRequest);
      child.once('message', response => {
        child.off('exit', rejectRequest);
        resolve(response as Response);
      });
      child.send(request);
    });
  }
}
