import { createHash, timingSafeEqual } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../src/api/ApiError.js';
import { failures } from '../src/api/protocol.js';

const WRONG_CODE_WINDOW_MS = 15 * 60_000;
const PACE_MS = 1000;
const LONGEST_WAIT_MS = 5000;

/** A code this long is beyond guessing over a network, however fast the guesses come. */
export const SAFE_CODE_LENGTH = 12;

// Digests are equally long, so the comparison gives away neither the code nor its length.
const digestOf = (text) => createHash('sha256').update(text).digest();

/** Gives `waitForTurn()`, which lets one caller a second through, and is false if too many wait. */
function paced() {
  let freeAt = 0;
  return async () => {
    const wait = Math.max(0, freeAt - performance.now());
    if (wait > LONGEST_WAIT_MS) return false;
    freeAt = performance.now() + wait + PACE_MS;
    return sleep(wait, true);
  };
}

/**
 * A hook that lets only the curator through. A classroom or a proxy shares one address, so wrong
 * codes never shut out the right one. A short code is guarded by slowing the guesses instead.
 */
export function curatorGuard(app, { curatorCode, maxWrongCodes }) {
  const wrongCodes = app.createRateLimit({ max: maxWrongCodes, timeWindow: WRONG_CODE_WINDOW_MS });
  const waitForTurn = paced();

  return async (request, reply) => {
    if (!curatorCode) throw new ApiError(403, 'Not authorised: this server has no curator code');
    const given = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (given) {
      const isRight = timingSafeEqual(digestOf(given), digestOf(curatorCode));
      const { isExceeded, ttlInSeconds } = await wrongCodes(request, { increment: !isRight });
      // The right code waits too, or a quick answer would give it away.
      const isHeard =
        !isExceeded || curatorCode.length >= SAFE_CODE_LENGTH || (await waitForTurn());
      if (isRight && isHeard) return;
      if (isExceeded) {
        reply.header('Retry-After', ttlInSeconds);
        throw new ApiError(429, 'Too many wrong codes have come from this address');
      }
    }
    reply.header('WWW-Authenticate', 'Bearer');
    throw failures.notAuthorised();
  };
}
