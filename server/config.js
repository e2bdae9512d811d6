import { isIP } from 'node:net';
import { fitsInHeader } from '../src/api/protocol.js';

function wholeNumber(env, name, fallback, { least = 1, most = Number.MAX_SAFE_INTEGER } = {}) {
  if (!env[name]) return fallback;
  const number = /^\d+$/.test(env[name]) ? Number(env[name]) : NaN;
  if (number >= least && number <= most) return number;
  throw new Error(`${name} cannot be "${env[name]}"`);
}

const RANGES = ['loopback', 'linklocal', 'uniquelocal'];

// Fastify reads "1" as the address 0.0.0.1, and the number 1 as no proxy at all.
function trustedProxies({ TRUST_PROXY = '' }) {
  const text = TRUST_PROXY.trim();
  if (/^\d*$/.test(text)) return (address, hop) => hop < Number(text);
  const proxies = text.split(',').map((proxy) => proxy.trim());
  if (proxies.every((proxy) => RANGES.includes(proxy) || isIP(proxy.split('/')[0]))) return proxies;
  throw new Error(`TRUST_PROXY cannot be "${text}": give the proxies' number or their addresses`);
}

/** The server's settings, from environment variables. docs/server.md lists them. */
export function readConfig(env) {
  const curatorCode = env.CURATOR_CODE?.trim() || null;
  if (curatorCode && !fitsInHeader(curatorCode)) {
    throw new Error('CURATOR_CODE travels in a header, so it cannot contain accented letters');
  }
  return {
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', 8787, { least: 0, most: 65535 }),
    databaseUrl: env.DATABASE_URL || 'server/ragozo.sqlite',
    curatorCode,
    trustProxy: trustedProxies(env),
    maxBodyBytes: wholeNumber(env, 'MAX_BODY_BYTES', 4096),
    maxRequestsPerMinute: wholeNumber(env, 'MAX_REQUESTS_PER_MINUTE', 600),
    maxWrongCodes: wholeNumber(env, 'MAX_WRONG_CODES', 10),
  };
}
