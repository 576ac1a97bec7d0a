import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { Agent, request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json as readJson } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { authCalls } from '@guard/core/api/auth';
import { evidenceCalls } from '@guard/core/api/evidence';
import { healthCalls } from '@guard/core/api/health';
import { postCalls } from '@guard/core/api/posts';
import { errorSchema } from '@guard/core/schemas/fields';
import { describe, expect, test } from 'vitest';
import { agencyForTest, serverForTest } from '../../testing/serverForTest';
import { folderForTest } from '../../testing/sharedStorage';

test("every error has a message, a code and the server's time", async () => {
  const { server, admin, guard } = await agencyForTest();
  const { http } = server.app;
  const json = { 'content-type': 'application/json' };
  const replies = [
    await server.client().send(authCalls.me),
    await guard.send(postCalls.list),
    await http.inject('/no-such-call'),
    await admin.send(postCalls.create, { body: { name: 'x'.repeat(70_000) } }),
    await admin.send(
      postCalls.create,
      {},
      { payload: '{"name":', headers: json },
    ),
    await admin.send(
      postCalls.create,
      {},
      { payload: 'name=x', headers: { 'content-type': 'text/plain' } },
    ),
    await admin.send(postCalls.create, { body: [] }),
    await admin.send(postCalls.list, { query: { limit: 501 } }),
    await admin.send(postCalls.list, { query: { cursor: 'nonsense' } }),
    await http.inject('/posts/%E0%A4%A'),
  ];
  expect(replies.map(reply => reply.statusCode)).toEqual([
    401, 403, 404, 413, 422, 422, 422, 422, 422, 422,
  ]);
  for (const reply of replies) {
    expect(errorSchema.parse(reply.json()).message).toMatch(/^[A-Z].*\.$/);
    expect(reply.headers['x-server-time']).toBe(String(server.clock.now()));
  }
});

test('a million small values are refused before they are parsed', async () => {
  const { guard } = await agencyForTest();
  for (const run of ['{},', '[', '0,', '{"a":']) {
    const payload = '['.padEnd(3_000_000, run);
    const reply = await guard.send(
      evidenceCalls.sendEvent,
      { body: {} },
      { payload },
    );
    expect(reply.json().message).toBe('The request holds too many values.');
  }
});

test('a body that is not UTF-8 is refused, so no name is stored with a letter lost', async () => {
  const { admin } = await agencyForTest();
  const post = JSON.stringify({
    name: 'Sample Post, Parañaque',
    client: 'Sample Client',
    type: 'mall',
    shape: 'circle',
    center: { lat: 14.48, lng: 121.02 },
    radiusM: 100,
  });
  const send = (payload: Buffer) =>
    admin.send(
      postCalls.create,
      {},
      { payload, headers: { 'content-type': 'application/json' } },
    );
  const refused = await send(Buffer.from(post, 'latin1'));
  expect(refused.statusCode).toBe(422);
  expect(refused.json().message).toContain('UTF-8');
  const withMark = await send(Buffer.from(`\uFEFF${post}`));
  expect(withMark.json().name).toBe('Sample Post, Parañaque');
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call that takes no body accepts an empty one labelled %s',
  async type => {
    const { guard } = await agencyForTest();
    const reply = await guard.send(
      authCalls.acknowledgePrivacy,
      {},
      { headers: { 'content-type': type } },
    );
    expect(reply.statusCode).toBe(200);
  },
);

test("a reply to a phone's write carries no needless headers", async () => {
  const { guard } = await agencyForTest();
  const { headers } = await guard.send(authCalls.acknowledgePrivacy);
  expect(Object.keys(headers).sort()).toEqual([
    'connection',
    'content-length',
    'content-type',
    'date',
    'x-server-time',
  ]);
});

test("a ping's reply has three headers, and leaves the connection open", async () => {
  const { server, guard } = await agencyForTest();
  const url = await server.listen();
  const agent = new Agent({ keepAlive: true });
  const headers = {
    authorization: `Bearer ${guard.accessToken()}`,
    'content-type': 'application/json',
  };

  for (const reusedSocket of [false, true]) {
    const sent = request(`${url}/pings`, { method: 'POST', agent, headers });
    const [reply] = (await once(sent.end('{"pings":[]}'), 'response')) as [
      IncomingMessage,
    ];
    expect(await readJson(reply)).toMatchObject({ accepted: 0, rejected: [] });
    expect(reply.headers).toEqual({
      'content-length': expect.any(String),
      'content-type': 'application/json',
      'x-server-time': String(server.clock.now()),
    });
    expect(sent.reusedSocket).toBe(reusedSocket);
  }
});

test('health says whether this is the demo', async () => {
  const [real, demo] = [
    await serverForTest(),
    await serverForTest({ demo: true }),
  ];
  expect(await real.client().call(healthCalls.health)).toEqual({
    status: 'ok',
    demo: false,
  });
  expect((await demo.client().call(healthCalls.health)).demo).toBe(true);
  expect((await real.client().send(healthCalls.reachable)).statusCode).toBe(
    204,
  );
  expect((await real.app.http.inject('/demo')).statusCode).toBe(404);
});

describe('the browser app', () => {
  const script = 'console.log("sample");\n'.repeat(200);

  async function served(mapsKey?: string, page = '<title>Sample</title>') {
    const folder = await folderForTest();
    const appDir = join(folder, 'app');
    await mkdir(join(appDir, 'assets'), { recursive: true });
    await writeFile(join(appDir, 'index.html'), page);
    await writeFile(join(appDir, 'assets/main-1a2b.js'), script);
    await writeFile(join(folder, 'private.txt'), 'private');
    return (await serverForTest({ appDir, mapsKey })).app.http;
  }

  test('is reached from the root, and at any of its screens', async () => {
    const http = await served();
    expect((await http.inject('/')).headers.location).toBe('/app/');
    for (const url of ['/app/', '/app/invite?token=a.b', '/app/posts/1']) {
      const { body, headers } = await http.inject(url);
      expect(body).toBe('<title>Sample</title>');
      expect(headers['content-security-policy']).toContain(
        "default-src 'self'",
      );
      expect(headers['content-security-policy']).not.toMatch(
        /google|eval|nonce/,
      );
      expect(headers['referrer-policy']).toBe('no-referrer');
      expect(headers['cache-control']).toContain('max-age=0');
    }
  });

  test('with a Maps key, carries it and trusts scripts by a nonce that is never used twice', async () => {
    const http = await served(
      'sample-key',
      '<head><script src="a.js"></script></head>',
    );
    const nonces = new Set();
    for (const url of ['/app/', '/app/', '/app/index.html', '/app/posts']) {
      const { body, headers } = await http.inject(url);
      const [, nonce] = body.match(/<script nonce="(.{24})" src/)!;
      nonces.add(nonce);
      expect(body).toContain('name="google-maps-key" content="sample-key"');
      expect(headers['content-security-policy']).toContain(
        `script-src 'nonce-${nonce}' 'strict-dynamic' 'unsafe-eval' blob:;`,
      );
      expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'referrer-policy': 'strict-origin',
      });
    }
    expect(nonces.size).toBe(4);
  });

  test('has its files compressed and cached, and no others served', async () => {
    const http = await served();
    const reply = await http.inject({
      url: '/app/assets/main-1a2b.js',
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(gunzipSync(reply.rawPayload).toString()).toBe(script);
    expect(reply.headers['cache-control']).toContain('immutable');
    for (const path of [
      'assets/gone.js',
      '..%2Fprivate.txt',
      'a%00.js',
      `${'a'.repeat(300)}.js`,
      'index.html/a.js',
    ]) {
      expect((await http.inject(`/app/${path}`)).statusCode, path).toBe(404);
    }
  });
});
