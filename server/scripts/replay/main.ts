import {existsSync} from 'node:fs';
import path from 'node:path';

import {readMailboxes} from './read-mailboxes.js';
import {replayMailbox} from './replay-mailbox.js';

// npm runs scripts in server/, and sets INIT_CWD to the caller's working directory.
const directory = path.resolve(
  process.env.INIT_CWD ?? '.',
  process.argv[2] ?? '.',
);

if (!existsSync(path.join(directory, 'index.json'))) {
  console.error(
    `${directory} has no index.json. Usage: npm run --silent --prefix server replay -- <directory>`,
  );
  process.exit(2);
}

for (const decision of readMailboxes(directory).flatMap(replayMailbox)) {
  console.log(JSON.stringify(decision));
}
