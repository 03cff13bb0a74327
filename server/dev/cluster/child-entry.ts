import {runChildProcess} from './run-child-process.js';

await runChildProcess();
