import { isUtf8 } from 'node:buffer';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../src/api/ApiError.js';
import {
  curatorView,
  publicView,
  readApprovalsQuery,
  readContributor,
  readId,
  readOffer,
  readOutcomesQuery,
  readPageQuery,
  readProposal,
  readSince,
} from '../src/api/protocol.js';
import { curatorGuard } from './curatorGuard.js';
import { openDatabase } from './database.js';
import { correctProposal, decideProposal, reopenProposal } from './moderation.js';
import { listApprovals, listProposals, submitProposal, withdrawProposal } from './proposals.js';
import { sectionsReader } from './sectionsReader.js';
import { seedSections } from './seed.js';

function answerWithCause(error, request, reply) {
  const status = error.status ?? error.statusCode;
  if (status >= 400 && status < 500) return reply.code(status).send({ message: error.message });
  request.log.error(error, error.message);
  return reply.code(500).send({ message: 'The server failed' });
}

// Fastify would turn the bytes of another encoding into question marks.
function acceptOnlyUtf8(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (isUtf8(bytes)) parseJson(request, bytes.toString(), done);
    else done(new ApiError(400, 'The body must be UTF-8'));
  });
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
  acceptOnlyUtf8(app);
  app.setErrorHandler(answerWithCause);
}

function learnerCalls(app, db) {
  app.post('/proposals', async (request, reply) => {
    const { stored, isNew } = await submitProposal(db, readProposal(request.body));
    reply.code(isNew ? 201 : 200);
    return publicView(stored);
  });
  app.post('/proposals/:id/withdraw', async ({ params, body }) =>
    publicView(await withdrawProposal(db, readId(params.id), readContributor(body))),
  );
  // A POST keeps the contributor's id, which is their only key, out of proxies' logs.
  app.post('/outcomes', async ({ body }) => listProposals(db, readOutcomesQuery(body)));

  const sections = sectionsReader(db);
  app.get('/catalogue', sections.catalogue);
  app.get('/sections', async ({ query }) => sections.since(readSince(query.since)));
}

async function curatorCalls(app, db, config) {
  // Learners at the curator's address must not use up the curator's requests.
  const guarded = { preParsing: curatorGuard(app, config), config: { rateLimit: false } };
  app.get('/proposals', guarded, async ({ query }) => listProposals(db, readPageQuery(query)));
  app.get('/approvals', guarded, async ({ query }) => listApprovals(db, readApprovalsQuery(query)));

  const onProposal = (scope, verb, change) =>
    scope.post(`/proposals/:id/${verb}`, guarded, async ({ params, body }) =>
      curatorView(await change(readId(params.id), body)),
    );
  onProposal(app, 'correct', (id, body) => correctProposal(db, id, readOffer(body)));
  await app.register(async (decisions) => {
    // A decision has no body, whatever type an HTTP library labels the empty one with.
    decisions.removeAllContentTypeParsers();
    decisions.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);
    onProposal(decisions, 'approve', (id) => decideProposal(db, id, 'approved'));
    onProposal(decisions, 'reject', (id) => decideProposal(db, id, 'rejected'));
    onProposal(decisions, 'reopen', (id) => reopenProposal(db, id));
  });
}

/** The calls as a Fastify plugin, with their database seeded from the bundled `sections`. */
export async function proposalsApi(app, { config, sections }) {
  const db = await openDatabase(config.databaseUrl);
  app.addHook('onClose', () => db.destroy());
  await seedSections(db, sections);
  await guardRequests(app, config);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  learnerCalls(app, db);
  await curatorCalls(app, db, config);
}
