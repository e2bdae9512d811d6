import { createHash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../src/api/ApiError.js';
import { failures } from '../src/api/protocol.js';

const WRONG_CODE_WINDOW_MS = 15 * 60_000;

// Digests are equally long, so the comparison gives away neither the code nor its length.
const digestOf = (text) => createHash('sha256').update(text).digest();

/** A hook that lets only the curator through, and shuts out an address that keeps guessing. */
export function curatorGuard(app, { curatorCode, maxWrongCodes }) {
  const wrongCodes = app.createRateLimit({ max: maxWrongCodes, timeWindow: WRONG_CODE_WINDOW_MS });

  return async (request, reply) => {
    if (!curatorCode) throw new ApiError(403, 'Not authorised: this server has no curator code');
    const given = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (given) {
      const isRight = timingSafeEqual(digestOf(given), digestOf(curatorCode));
      // The right code is shut out too, or the guessing could simply go on.
      const { isExceeded, ttlInSeconds } = await wrongCodes(request, { increment: !isRight });
      if (isExceeded) {
        reply.header('Retry-After', ttlInSeconds);
        const minutes = Math.ceil(ttlInSeconds / 60);
        throw new ApiError(429, `Too many wrong codes. Try again in ${minutes} min`);
      }
      if (isRight) return;
    }
    reply.header('WWW-Authenticate', 'Bearer');
    throw failures.notAuthorised();
  };
}
