import { once } from 'node:events';
import { createServer } from 'node:http';
import { CODE, newProposal } from '../../test/proposals.js';
import { afterThisTest } from '../../test/testServer.js';
import { createClient } from './client.js';

async function clientOf(handle) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterThisTest(() => server.close().closeAllConnections());
  return createClient(`http://127.0.0.1:${server.address().port}/api/`);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the curator code travels in a header, never in the address', async () => {
  let seen;
  const api = await clientOf((request, response) => {
    seen = [request.url, request.headers.authorization];
    response.end('{"proposals":[]}');
  });
  await api.list(CODE);
  expect(seen).toEqual(['/api/proposals?status=pending', `Bearer ${CODE}`]);
});

test.each([
  '<html>Sign in to the hotel network</html>',
  'null',
  '{"version":2,"sections":[{"id":"food","title":"Food","version":2,"words":[{"id":"1"}]}]}',
])('a 200 that says %s is a failure', async (body) => {
  const api = await clientOf((request, response) => response.end(body));
  const unreadable = { status: null, message: 'The server’s answer could not be read' };
  await expect(api.submit(newProposal())).rejects.toMatchObject(unreadable);
  await expect(api.list(CODE)).rejects.toMatchObject(unreadable);
  await expect(api.catalogue()).rejects.toMatchObject(unreadable);
  await expect(api.sectionsSince(0)).rejects.toMatchObject(unreadable);
});

test('a proxy’s error page is reported by its status', async () => {
  const api = await clientOf((request, response) => response.writeHead(502).end('<html>'));
  await expect(api.sectionsSince(0)).rejects.toMatchObject({
    status: 502,
    message: 'The server answered 502',
  });
});

test('a dropped connection is a failure', async () => {
  const api = await clientOf((request) => request.destroy());
  await expect(api.sectionsSince(0)).rejects.toThrow('The server cannot be reached');
});

const stall = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));

test.each([
  ['its headers', stall],
  ['its body', (signal) => ({ ok: true, text: () => stall(signal) })],
])('a call is given up after waiting 10 seconds for %s', async (_, answer) => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, { signal }) => answer(signal));
  let failure;
  createClient('/api')
    .catalogue()
    .catch((error) => (failure = error.message));
  await jest.advanceTimersByTimeAsync(9_999);
  expect(failure).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(failure).toBe('The server took too long to answer');
});
