import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import { proposalsApi } from './api.js';

const GRACE_MS = 2000;

/** On stopping, calls under way get a moment to finish. A stalled one is then cut off. */
function finishCallsFirst(app) {
  const underWay = new Set();
  app.addHook('onRequest', async (request, { raw }) => {
    const call = new Promise((resolve) => raw.once('close', resolve));
    underWay.add(call);
    call.then(() => underWay.delete(call));
  });
  app.addHook('preClose', async () => {
    await Promise.race([Promise.all(underWay), sleep(GRACE_MS, null, { ref: false })]);
  });
}

/** Starts listening, and resolves to the port in use and a way to stop. */
export async function startServer(config, sections) {
  const app = Fastify({
    logger: { level: 'error', stream: process.stderr },
    trustProxy: config.trustProxy,
    bodyLimit: config.maxBodyBytes,
    requestTimeout: 30_000,
    forceCloseConnections: true,
    // Fastify allows a plugin 10 s, and a migration may need longer.
    pluginTimeout: 0,
  });
  finishCallsFirst(app);
  try {
    await app.register(proposalsApi, { config, sections });
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await app.close();
    throw error;
  }
  return { port: app.server.address().port, stop: () => app.close() };
}

export function urlOf(host, port) {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
