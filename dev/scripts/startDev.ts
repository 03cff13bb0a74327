// `npm run dev`: starts the server with its fakes, then Expo, which keeps the terminal.
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {
  PROJECT_DIRECTORY,
  ServerExitError,
  type ServerUrls,
  startServerProcess,
} from './serverProcess';

function startExpo({apiUrl, fakesUrl}: ServerUrls) {
  const {hostname} = new URL(apiUrl);
  const hostFlag = hostname === '127.0.0.1' ? '--localhost' : '--lan';
  return spawn(
    process.execPath,
    // Without the DNS option, Metro can bind to ::1 only.
    [
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      'start',
      '--dev-client',
      hostFlag,
      'dev',
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_FAKES_URL: fakesUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      },
    },
  );
}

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
