// Serves a web build on loopback for the browser tests.
import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const [folder, port] = process.argv.slice(2);

const app = Fastify();
app.register(fastifyStatic, { root: resolve(folder) });
await app.listen({ host: '127.0.0.1', port: Number(port) });
