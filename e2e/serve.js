// Serves a web build on loopback for the browser tests.
import { appServer } from './appServer.js';

const [folder, port] = process.argv.slice(2);

await appServer(folder).listen({ host: '127.0.0.1', port: Number(port) });
