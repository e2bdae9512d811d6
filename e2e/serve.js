// Serves a web build on loopback for the browser tests, with the real server under /api.
import { proposalsApi } from '../server/api.js';
import { readConfig } from '../server/config.js';
import sections from '../src/content/sections.json' with { type: 'json' };
import { CODE } from '../test/proposals.js';
import { staticServer } from './staticServer.js';

const [folder, port] = process.argv.slice(2);

const app = staticServer(folder);
app.register(proposalsApi, {
  prefix: '/api',
  sections,
  config: readConfig({ DATABASE_URL: ':memory:', CURATOR_CODE: CODE }),
});
await app.listen({ host: '127.0.0.1', port: Number(port) });
