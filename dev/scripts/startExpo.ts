import {spawn} from 'node:child_process';

import {PROJECT_DIRECTORY, type ServerUrls} from './serverProcess';

export function startExpo({apiUrl, fakesUrl}: ServerUrls) {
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
