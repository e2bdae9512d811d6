import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// Expo prints its help and ends, so the command returns only if the server stops with it.
async function start(env) {
  const { stdout } = await promisify(execFile)(process.execPath, ['scripts/start.js', '--help'], {
    env: { PATH: process.env.PATH, PORT: '0', DATABASE_URL: ':memory:', ...env },
  });
  return stdout;
}

let output;

beforeAll(async () => {
  output = await start();
});

test('the server runs on loopback for as long as Expo, which is given the arguments', () => {
  expect(output).toMatch(/Proposals server: http:\/\/127\.0\.0\.1:[1-9]/);
  expect(output).toContain('expo start');
});

test('each start prints a new curator code', async () => {
  const codeIn = (printed) => /Curator code: ([0-9a-f]{16})\n/.exec(printed)[1];
  expect(codeIn(await start())).not.toBe(codeIn(output));
});

test('a code that was set is not printed', async () => {
  const printed = await start({ CURATOR_CODE: 'my-own-secret' });
  expect(printed).toContain('as set in CURATOR_CODE');
  expect(printed).not.toContain('my-own-secret');
});
