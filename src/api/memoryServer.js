import { ApiError } from './ApiError.js';
import { createMemoryCalls } from './memoryCalls.js';
import { DOWNLOAD_TIMEOUT_MS, failures, TIMEOUT_MS } from './protocol.js';

let idsGiven = 0;

const newId = () => `stand-in-${(idsGiven += 1)}`;
const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const copyOf = (value) => JSON.parse(JSON.stringify(value));

const wrapEach = (calls, wrap) =>
  Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, wrap(call, name)]));

/**
 * A stand-in for the client and its server, for tests. `behave({ delayMs, fail, refuse })` makes
 * later calls slow, unreachable, or answered with the status `refuse`; `behave()` mends it.
 * `backUp()` gives a function that restores the server to that moment. `calls` names those made.
 */
export function createMemoryServer({ sections, curatorCode }) {
  const data = {
    revision: 1,
    position: 0,
    proposals: [],
    sections: sections.map(({ id, title, words }) => ({
      id,
      title,
      version: 1,
      stamp: newId(),
      words: words.map(({ id, hu, en }) => ({ id, hu, en, isBundled: true })),
    })),
  };
  const { forLearners, forCurators } = createMemoryCalls(data, newId);
  const calls = [];
  let behaviour = {};

  const overNetwork =
    (handle, name) =>
    async (...parameters) => {
      const { delayMs = 0, fail, refuse } = behaviour;
      const timeoutMs = name === 'sectionsSince' ? DOWNLOAD_TIMEOUT_MS : TIMEOUT_MS;
      calls.push(name);
      if (fail) throw failures.unreachable();
      if (delayMs > 0) await wait(Math.min(delayMs, timeoutMs));
      if (delayMs > timeoutMs) throw failures.tooSlow();
      if (refuse) throw new ApiError(refuse, `The server answered ${refuse}`);
      return handle(...parameters);
    };

  const guarded =
    (handle) =>
    (code, ...parameters) => {
      if (!curatorCode || code !== curatorCode) throw failures.notAuthorised();
      return handle(...parameters);
    };

  return {
    ...wrapEach({ ...forLearners, ...wrapEach(forCurators, guarded) }, overNetwork),
    calls,
    behave(next = {}) {
      behaviour = next;
    },
    backUp() {
      const backup = copyOf(data);
      return () => Object.assign(data, copyOf(backup));
    },
  };
}
