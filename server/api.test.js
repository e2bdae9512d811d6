import { CODE, newProposal } from '../test/proposals.js';
import { ENGINES } from '../test/scratchDatabase.js';
import { testDatabase, testServer } from '../test/testServer.js';

const post = (url, body, headers) =>
  fetch(url, { method: 'POST', body, headers: { 'Content-Type': 'application/json', ...headers } });

const statusAndCause = async (response) => [response.status, (await response.json()).message];

describe.each(ENGINES)('over HTTP on %s', (engine) => {
  const start = async (env) => testServer(await testDatabase(engine), { env });

  test('a new proposal gets 201 and a repeat 200, and its sender cannot set the status', async () => {
    const { url } = await start();
    const body = JSON.stringify(newProposal({ status: 'approved' }));
    expect((await post(`${url}/proposals`, body)).status).toBe(201);
    const repeat = await post(`${url}/proposals`, body);
    expect([repeat.status, (await repeat.json()).status]).toEqual([200, 'pending']);
  });

  test('a malformed request gets a 4xx that names the cause', async () => {
    const { url } = await start();
    const proposals = `${url}/proposals`;
    for (const [response, status, cause] of [
      [await post(proposals, '{"id":'), 400, /not valid JSON/],
      [await post(proposals, ''), 400, /empty/],
      [await post(proposals, '[]'), 400, /JSON object/],
      [await post(proposals, 'null'), 400, /JSON object/],
      [await post(proposals, '<a/>', { 'Content-Type': 'text/xml' }), 415, /Media Type/],
      [await post(proposals, JSON.stringify(newProposal({ en: 'x'.repeat(4096) }))), 413, /large/],
      [await fetch(`${url}/sections?since=1&since=2`), 400, /since/],
      [await fetch(proposals), 401, /Not authorised/],
      [await fetch(`${url}/words`), 404, /not found/],
    ]) {
      expect(await statusAndCause(response)).toEqual([status, expect.stringMatching(cause)]);
    }
  });

  test('a decision needs no body, whatever type it claims', async () => {
    const { url, api } = await start();
    const { id } = await api.submit(newProposal());
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
      const headers = { Authorization: `Bearer ${CODE}`, 'Content-Type': type };
      expect((await post(`${url}/proposals/${id}/approve`, '', headers)).status).toBe(200);
    }
  });

  test('with no curator code set, every curator call is refused', async () => {
    const { api } = await start({ CURATOR_CODE: ' ' });
    const { id } = await api.submit(newProposal());
    await expect(api.list('null')).rejects.toMatchObject({ status: 403 });
    await expect(api.approve('undefined', id)).rejects.toMatchObject({ status: 403 });
  });

  test('the body limit can be set', async () => {
    const { api } = await start({ MAX_BODY_BYTES: '100' });
    await expect(api.submit(newProposal())).rejects.toMatchObject({ status: 413 });
  });

  test('the request limit counts all calls together, and says when to retry', async () => {
    const { url, api } = await start({ MAX_REQUESTS_PER_MINUTE: '3' });
    await api.sectionsSince(0);
    await api.list(CODE);
    await api.submit(newProposal());
    const response = await fetch(`${url}/sections`);
    expect(await statusAndCause(response)).toEqual([429, expect.stringMatching(/^Too many req/)]);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  test('wrong codes shut an address out of curator calls only; right codes never count', async () => {
    const { api } = await start({ MAX_WRONG_CODES: '2' });
    const statuses = [];
    for (const code of [CODE, CODE, CODE, 'a', CODE, 'b', 'c', CODE]) {
      statuses.push((await api.list(code).catch((error) => error)).status ?? 200);
    }
    expect(statuses).toEqual([200, 200, 200, 401, 200, 401, 429, 429]);
    expect((await api.submit(newProposal())).status).toBe('pending');
  });

  test.each([
    ['believed from a trusted proxy', 'loopback', [200, 429, 200]],
    ['ignored otherwise', '', [200, 429, 429]],
  ])('X-Forwarded-For is %s', async (_, TRUST_PROXY, expected) => {
    const { url } = await start({ TRUST_PROXY, MAX_REQUESTS_PER_MINUTE: '1' });
    const statuses = [];
    // A proxy appends the address that it saw to whatever the client claimed.
    for (const chain of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
      const response = await fetch(`${url}/sections`, { headers: { 'X-Forwarded-For': chain } });
      statuses.push(response.status);
    }
    expect(statuses).toEqual(expected);
  });

  test('a web build on another origin may send the curator header', async () => {
    const { url } = await start();
    const { headers } = await fetch(`${url}/proposals`, {
      method: 'OPTIONS',
      headers: {
        Origin: 'http://localhost:8081',
        'Access-Control-Request-Method': 'GET',
        'Access-Control-Request-Headers': 'authorization',
      },
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(headers.get('Access-Control-Allow-Headers')).toBe('authorization');
  });
});
