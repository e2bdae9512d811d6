// One of the threads of threads.js.
import { parentPort, workerData } from 'node:worker_threads';

import { answerShares } from './shares.js';

// As in ragozo.js: Node 20 would warn of JSON imports.
process.removeAllListeners('warning');

const { name, options } = workerData;
const command = await import(`./${name}.js`);
parentPort.on('message', (job) => parentPort.postMessage(answerShares(command, job, options)));
