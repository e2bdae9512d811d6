import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../src/api/ApiError.js';
import {
  curatorView,
  publicView,
  readId,
  readPageQuery,
  readProposal,
  readSince,
} from '../src/api/protocol.js';
import { curatorGuard } from './curatorGuard.js';
import { openDatabase } from './database.js';
import { decideProposal, listProposals, submitProposal } from './proposals.js';
import { sectionsReader } from './sections.js';
import { seedSections } from './seed.js';

function answerWithCause(error, request, reply) {
  const status = error.status ?? error.statusCode;
  if (status >= 400 && status < 500) return reply.code(status).send({ message: error.message });
  request.log.error(error, error.message);
  return reply.code(500).send({ message: 'The server failed' });
}

async function guardRequests(app, config) {
  // Any origin may call: there are no cookies, and the curator's code is sent on purpose.
  await app.register(cors, { origin: '*', methods: ['GET', 'POST'], maxAge: 7200 });
  await app.register(rateLimit, {
    max: config.maxRequestsPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: (request, { after }) =>
      new ApiError(429, `Too many requests. Try again in ${after}`),
  });
  app.addHook('onRoute', (route) => {
    route.bodyLimit = config.maxBodyBytes;
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.setErrorHandler(answerWithCause);
}

/** The five calls as a Fastify plugin, with their database seeded from the bundled `sections`. */
export async function proposalsApi(app, { config, sections }) {
  const db = await openDatabase(config.databaseUrl);
  app.addHook('onClose', () => db.destroy());
  await seedSections(db, sections);
  await guardRequests(app, config);
  const curatorOnly = { preParsing: curatorGuard(app, config) };

  app.post('/proposals', async (request, reply) => {
    const { stored, isNew } = await submitProposal(db, readProposal(request.body));
    return reply.code(isNew ? 201 : 200).send(publicView(stored));
  });

  app.get('/proposals', curatorOnly, async ({ query }) => listProposals(db, readPageQuery(query)));

  const decide = (status) => async (request) =>
    curatorView(await decideProposal(db, readId(request.params.id), status));
  await app.register(async (decisions) => {
    // A decision has no body, whatever type an HTTP library labels the empty one with.
    decisions.removeAllContentTypeParsers();
    decisions.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);
    decisions.post('/proposals/:id/approve', curatorOnly, decide('approved'));
    decisions.post('/proposals/:id/reject', curatorOnly, decide('rejected'));
  });

  const sectionsSince = sectionsReader(db);
  app.get('/sections', async ({ query }) => sectionsSince(readSince(query.since)));
}
