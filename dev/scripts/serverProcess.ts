import {fork} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

export type ServerUrls = {apiUrl: string; fakesUrl: string};

type ServerProcess = ServerUrls & {
  exited: Promise<void>;
  stop: () => Promise<void>;
};

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** The server process has already printed the reason. */
export class ServerExitError extends Error {}

/** Runs an entry of server/dev/ and resolves once it reports its URLs. */
export async function startServerProcess(
  entryPath: string,
  args: string[] = [],
): Promise<ServerProcess> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      'The server\'s packages are missing. Run "npm ci --prefix server".',
    );
  }
  const child = fork(entryPath, args, {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', '@swc-node/register/esm-register'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = new Promise<void>(resolve =>
    child.once('exit', () => resolve()),
  );
  const urls = await new Promise<ServerUrls>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(
        new ServerExitError(`server/${entryPath} exited with code ${exitCode}`),
      ),
    );
  });
  const stop = () => {
    child.kill();
    return exited;
  };
  return {...urls, exited, stop};
}
