// `npm run check:mime -- <directory>`: Playwright takes no custom arguments, so the directory travels in the environment.
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

const [directory, ...playwrightArguments] = process.argv.slice(2);
if (!directory || !existsSync(path.join(directory, 'expected.json'))) {
  console.error(
    'Usage: npm run check:mime -- <directory with .eml files and expected.json>',
  );
  process.exit(2);
}

const {status} = spawnSync(
  'npx',
  ['playwright', 'test', '--config', __dirname, ...playwrightArguments],
  {
    stdio: 'inherit',
    env: {...process.env, MIME_DIRECTORY: path.resolve(directory)},
  },
);
process.exitCode = status ?? 1;
