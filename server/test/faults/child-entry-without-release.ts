// A server whose sync never ends a hold, to show that the judge notices.
import {runChildProcess} from '../../dev/cluster/run-child-process.js';
import {ReleasesService} from '../../src/sync/releases.service.js';

await runChildProcess(app => {
  app.get(ReleasesService).releaseDueMessages = () => Promise.resolve();
});
