import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

/** A server of the files in a folder, with no special headers. It is not yet listening. */
export const staticServer = (folder, prefix = '/') =>
  Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
    root: resolve(folder),
    prefix,
  });
