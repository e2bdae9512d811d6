import sections from '../src/content/sections.json' with { type: 'json' };
import { readConfig } from './config.js';
import { SAFE_CODE_LENGTH } from './curatorGuard.js';
import { startServer, urlOf } from './server.js';

try {
  const config = readConfig(process.env);
  const { port, stop } = await startServer(config, sections);
  process.once('SIGINT', stop).once('SIGTERM', stop);
  console.log(`Proposals server listening on ${urlOf(config.host, port)}`);
  if (!config.curatorCode) console.log('CURATOR_CODE is not set, so curator calls are refused.');
  else if (config.curatorCode.length < SAFE_CODE_LENGTH) {
    console.log(
      `CURATOR_CODE is under ${SAFE_CODE_LENGTH} characters, so guessing slows the curator.`,
    );
  }
} catch (error) {
  console.error(`The server cannot start: ${error.message || error.code}`);
  process.exitCode = 1;
}
