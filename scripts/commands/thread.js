// One of the threads of threads.js.
import { parentPort, workerData } from 'node:worker_threads';

import { answersTo } from './answer.js';

// As in ragozo.js: Node 20 would warn of JSON imports.
process.removeAllListeners('warning');

const { name, options } = workerData;
const command = await import(`./${name}.js`);
parentPort.on('message', (inputs) => parentPort.postMessage(answersTo(command, inputs, options)));
