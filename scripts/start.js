// `npm start`: the proposals server and Expo's development server, connected to each other.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { readConfig } from '../server/config.js';
import { startServer, urlOf } from '../server/server.js';
import sections from '../src/content/sections.json' with { type: 'json' };

/** "Every interface" is no address that a phone can call, so name this machine's own. */
function reachableHost(host) {
  if (host !== '0.0.0.0' && host !== '::') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  const onLan = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return onLan?.address ?? '127.0.0.1';
}

async function startOnFreePort(config) {
  try {
    return await startServer(config, sections);
  } catch (error) {
    if (error.code !== 'EADDRINUSE' || process.env.PORT) throw error;
    return startServer({ ...config, port: 0 }, sections);
  }
}

function startExpo(apiUrl, options) {
  const env = {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_NO_TELEMETRY: '1',
    // Only a tunnel needs Expo's own servers.
    ...(options.includes('--tunnel') ? {} : { EXPO_OFFLINE: '1' }),
    // With no terminal there is nobody to open a debugger window for.
    ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
    ...process.env,
    CURATOR_CODE: undefined,
  };
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', ...options], { env, stdio: 'inherit' });
}

async function start() {
  const config = readConfig(process.env);
  const curatorCode = config.curatorCode ?? randomBytes(8).toString('hex');
  const server = await startOnFreePort({ ...config, curatorCode });
  const apiUrl = urlOf(reachableHost(config.host), server.port);
  console.log(`Proposals server: ${apiUrl}`);
  console.log(`Curator code: ${config.curatorCode ? 'as set in CURATOR_CODE' : curatorCode}\n`);

  const expo = startExpo(apiUrl, process.argv.slice(2));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  process.on('exit', () => expo.kill());
  try {
    const [exitCode] = await once(expo, 'exit');
    process.exitCode = exitCode ?? (expo.killed ? 0 : 1);
  } finally {
    await server.stop();
  }
}

try {
  await start();
} catch (error) {
  console.error(`Ragozó cannot start: ${error.message || error.code}`);
  process.exitCode = 1;
}
