import { readConfig } from './config.js';

test.each([
  [{ PORT: 'eighty' }, 'PORT cannot be "eighty"'],
  [{ MAX_WRONG_CODES: '0' }, 'MAX_WRONG_CODES cannot be "0"'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY cannot be "true"'],
  [{ TRUST_PROXY: 'loopback, 1' }, 'TRUST_PROXY cannot be'],
  [{ CURATOR_CODE: 'jelszó' }, 'CURATOR_CODE travels in a header'],
])('%j is refused with its cause', (env, cause) => {
  expect(() => readConfig(env)).toThrow(cause);
});
