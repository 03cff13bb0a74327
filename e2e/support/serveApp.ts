import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {promisify} from 'node:util';
import sirv from 'sirv';

import {PROJECT_DIRECTORY} from 'dev/scripts/serverProcess';

/** Playwright's global setup: exports the dev entry for the web and serves it, unless E2E_APP_URL names a running app. */
export default async function serveApp() {
  if (process.env.E2E_APP_URL) {
    return undefined;
  }
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', 'dev'],
    {cwd: PROJECT_DIRECTORY},
  );

  const server = createServer(
    sirv(path.join(PROJECT_DIRECTORY, 'dev/dist'), {
      single: true,
      dotfiles: true,
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // Workers inherit the variable and read it in playwright.config.ts.
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
