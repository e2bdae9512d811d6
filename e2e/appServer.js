import { proposalsApi } from '../server/api.js';
import { readConfig } from '../server/config.js';
import sections from '../src/content/sections.json' with { type: 'json' };
import { CODE } from '../test/proposals.js';
import { staticServer } from './staticServer.js';

/** A server of a web build, with the real server under /api. It is not yet listening. */
export const appServer = (folder) =>
  staticServer(folder).register(proposalsApi, {
    prefix: '/api',
    sections,
    config: readConfig({ DATABASE_URL: ':memory:', CURATOR_CODE: CODE }),
  });
