// `npm run dev`: starts the server with its fakes, then Expo, which keeps the terminal.
import {once} from 'node:events';

import {ServerExitError, startServerProcess} from './serverProcess';
import {startExpo} from './startExpo';

async function startDev(): Promise<void> {
  const server = await startServerProcess('dev/main.ts');
  const expo = startExpo(server);
  const stopExpo = () => expo.kill();
  process.on('SIGINT', stopExpo).on('SIGTERM', stopExpo);
  void server.exited.then(stopExpo);

  await once(expo, 'exit');
  await server.stop();
  process.exitCode = expo.exitCode ?? 0;
}

startDev().catch((error: Error) => {
  if (!(error instanceof ServerExitError)) {
    console.error(error.message);
  }
  process.exitCode = 1;
});
