// `npm run dev:app`: serves the in-memory backend and starts Expo against it.
import {startExpo} from 'dev/scripts/startExpo';

import {createBackend} from './createBackend';
import {createCorsServer} from './createCorsServer';
import {FAULT_KINDS} from './faults';

const HOST = process.env.DEV_HOST ?? '127.0.0.1';
const PORT = 4020;
const API_URL = `http://${HOST}:${PORT}`;
const FAULTS_PATH = '/control/faults';

const backend = createBackend();

const switchFault = (requestedKind: string | null) => {
  const kind = FAULT_KINDS.find(candidate => candidate === requestedKind);
  backend.clearFaults();
  if (kind) {
    backend.setFault(kind);
  }
  return Response.json({fault: kind ?? 'none'});
};

const server = createCorsServer(request => {
  const {pathname, searchParams} = new URL(request.url);
  if (request.method === 'POST' && pathname === FAULTS_PATH)
    return switchFault(searchParams.get('kind'));
  return backend.handleRequest(request);
});

server.listen(PORT, HOST, () => {
  console.log(`In-memory backend: ${API_URL}`);
  console.log(
    `Faults: curl -X POST '${API_URL}${FAULTS_PATH}?kind=<${FAULT_KINDS.join('|')}|none>'`,
  );
  const expo = startExpo({apiUrl: API_URL, fakesUrl: API_URL});
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', exitCode => process.exit(exitCode));
});
