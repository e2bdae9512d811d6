import { once } from 'node:events';
import { request } from 'node:http';
import { approveNew, CODE, newProposal, times } from '../test/proposals.js';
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
      [await post(proposals, Buffer.from(JSON.stringify(newProposal()), 'latin1')), 400, /UTF-8/],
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

  test('the request limit counts learners’ calls together, and spares the curator', async () => {
    const { url, api } = await start({ MAX_REQUESTS_PER_MINUTE: '3' });
    await api.sectionsSince(0);
    await api.catalogue();
    const { id } = await api.submit(newProposal());
    const response = await fetch(`${url}/sections`);
    expect(await statusAndCause(response)).toEqual([429, expect.stringMatching(/^Too many req/)]);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect((await api.approve(CODE, id)).status).toBe('approved');
  });

  test('wrong codes from the curator’s own address never shut out the right one', async () => {
    const { api } = await start({ MAX_WRONG_CODES: '2' });
    const statuses = [];
    for (const code of [CODE, CODE, CODE, 'a', CODE, 'b', 'c', CODE]) {
      statuses.push((await api.list(code).catch((error) => error)).status ?? 200);
    }
    expect(statuses).toEqual([200, 200, 200, 401, 200, 401, 429, 200]);
    await Promise.allSettled(times(30, (index) => api.list(`guess ${index}`)));
    expect((await approveNew(api)).status).toBe('approved');
  });

  test('a short code is checked once a second while an address guesses, and still gets in', async () => {
    const { api } = await start({ CURATOR_CODE: '1848', MAX_WRONG_CODES: '1' });
    await expect(api.list('1846')).rejects.toMatchObject({ status: 401 });
    const started = performance.now();
    await expect(api.list('1847')).rejects.toMatchObject({ status: 429 });
    expect((await api.list('1848')).proposals).toEqual([]);
    expect(performance.now() - started).toBeGreaterThan(950);
  });

  test('a long reply is compressed for a client that asks', async () => {
    const words = times(50, (index) => ({ id: `${index}`, hu: `szó ${index}`, en: 'word' }));
    const sections = [{ id: 'food', title: 'Food', words }];
    const { url } = await testServer(await testDatabase(engine), { sections });
    for (const [accepted, used] of [
      ['gzip', 'gzip'],
      ['identity', null],
    ]) {
      const response = await fetch(`${url}/sections`, { headers: { 'Accept-Encoding': accepted } });
      expect(response.headers.get('Content-Encoding')).toBe(used);
      expect((await response.json()).sections[0].words).toEqual(words);
    }
  });

  test('stopping lets a slow upload finish, and cuts off a stalled one', async () => {
    const { url, stop } = await start();
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const [slow, stalled] = times(2, () =>
      request(`${url}/proposals`, { method: 'POST', headers }),
    );
    await Promise.all([slow, stalled].map((upload) => once(upload, 'continue')));
    const endings = Promise.all([once(slow, 'response'), once(stalled, 'error'), stop()]);
    slow.end(JSON.stringify(newProposal()));
    expect(await endings).toMatchObject([
      [{ statusCode: 201 }],
      [{ code: 'ECONNRESET' }],
      undefined,
    ]);
  });

  test.each([
    ['believed from a trusted proxy', 'loopback', [200, 429, 200]],
    ['believed for one hop', '1', [200, 429, 200]],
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
