import Fastify from 'fastify';
import { proposalsApi } from './api.js';

/** Starts listening, and resolves to the port in use and a way to stop. */
export async function startServer(config, sections) {
  const app = Fastify({
    logger: { level: 'error', stream: process.stderr },
    trustProxy: config.trustProxy,
    bodyLimit: config.maxBodyBytes,
    requestTimeout: 30_000,
    // Fastify allows a plugin 10 s, and a migration may need longer.
    pluginTimeout: 0,
  });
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
