import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { authCalls } from '@guard/core/api/auth';
import { healthCalls } from '@guard/core/api/health';
import { memberCalls } from '@guard/core/api/members';
import { sessionSchema } from '@guard/core/schemas/session';
import { expect, test, vi } from 'vitest';
import { sampleSelfie } from '../demo/sampleSelfie';
import { commandForTest } from '../testing/command';
import { tokenOf } from '../testing/linkToken';
import { createSharedStorage, folderForTest } from '../testing/sharedStorage';

const founding = {
  agencyName: 'Sample Agency',
  fullName: 'Sample Admin',
  email: 'admin@example.com',
  password: 'a long password',
};

async function firstStart() {
  const command = await commandForTest();
  const storage = await createSharedStorage();
  const server = await command.serve(storage.env);
  const token = await vi.waitFor(() => tokenOf(server.printed.stdout));
  const setUp = async () => {
    const reply = await server.send(authCalls.setUp, {
      body: { ...founding, token },
    });
    return sessionSchema.parse(await reply.json());
  };
  return { command, storage, server, token, setUp };
}

test('the first start prints a set-up link, and sign-ins survive a restart', async () => {
  const { command, storage, server, setUp } = await firstStart();
  const { accessToken, refreshToken } = await setUp();
  await server.kill('SIGKILL');

  const restarted = await command.serve(storage.env);
  expect((await restarted.send(authCalls.me, {}, accessToken)).status).toBe(
    200,
  );
  expect(
    (await restarted.send(authCalls.refresh, { body: { refreshToken } }))
      .status,
  ).toBe(200);
  expect(restarted.printed.stdout).not.toContain('token=');
});

test('setup-link and invite-link work while the server runs', async () => {
  const { command, storage, server, setUp } = await firstStart();
  await setUp();
  const tokenFrom = async (...args: string[]) =>
    tokenOf((await command.run(args, storage.env)).stdout);

  const invite = {
    token: await tokenFrom('invite-link', ' Admin@Example.com'),
    password: 'a new password',
  };
  expect(
    (await server.send(authCalls.acceptInvite, { body: invite })).status,
  ).toBe(200);
  const another = {
    ...founding,
    email: 'second@example.com',
    token: await tokenFrom('setup-link'),
  };
  expect((await server.send(authCalls.setUp, { body: another })).status).toBe(
    201,
  );
  expect(
    await command.run(['invite-link', 'nobody@example.com'], storage.env),
  ).toEqual({
    code: 1,
    stdout: '',
    stderr: 'No member has the e-mail address nobody@example.com.\n',
  });
});

test('data files can be read by their owner only', async () => {
  const { storage, server, setUp } = await firstStart();
  const { accessToken, member } = await setUp();
  await server.send(
    memberCalls.setReferencePhoto,
    { params: member, body: { photoBase64: sampleSelfie() } },
    accessToken,
  );

  const paths = [
    '.',
    ...readdirSync(storage.dataDir, { recursive: true, encoding: 'utf8' }),
  ];
  expect(paths.filter(path => path.endsWith('.jpg'))).toHaveLength(1);
  for (const path of paths) {
    expect(
      statSync(join(storage.dataDir, path)).mode.toString(8),
      path,
    ).toMatch(/00$/);
  }
});

test('SIGTERM lets a request in flight finish', async () => {
  const { server, token } = await firstStart();
  const inFlight = request(server.url + authCalls.setUp.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(inFlight, 'continue');

  const exited = server.kill('SIGTERM');
  await vi.waitFor(
    () => expect(server.send(healthCalls.health)).rejects.toThrow(),
    10_000,
  );
  inFlight.end(JSON.stringify({ ...founding, token }));
  const [response] = await once(inFlight, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exited).toMatchObject({ code: 0 });
});

test('with a certificate it serves HTTPS', async () => {
  const cwd = await folderForTest();
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=sample -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', selfSigned.split(' '), { cwd, stdio: 'ignore' });
  const tls = {
    TLS_CERT: join(cwd, 'cert.pem'),
    TLS_KEY: join(cwd, 'key.pem'),
  };
  const { url } = await (await commandForTest()).serve(tls);

  const [response] = await once(
    get(`${url}/health`, { ca: readFileSync(tls.TLS_CERT) }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
});

test('a taken port or a bad setting gives one clear line', async () => {
  const { command, server } = await firstStart();
  const { port } = new URL(server.url);
  const cases: [Record<string, string>, string][] = [
    [{ PORT: port }, `Port ${port} is already in use.`],
    [{ PORT: 'eighty' }, 'PORT must be a number'],
    [{ DATA_DIR: 'cli.mjs/data' }, 'DATA_DIR cannot be used'],
    [
      { TLS_CERT: 'cli.mjs', TLS_KEY: 'cli.mjs' },
      'TLS_CERT and TLS_KEY cannot be used',
    ],
  ];
  for (const [env, message] of cases) {
    const { code, stderr } = await command.run(['serve'], env);
    expect(code).toBe(1);
    expect(stderr.trimEnd().split('\n')).toEqual([
      expect.stringContaining(message),
    ]);
  }
});

test('the demo will not run over real data', async () => {
  const command = await commandForTest();
  await (await command.serve({ DATA_DIR: 'live-demo' })).kill('SIGTERM');
  expect(await command.run(['demo'], { DATA_DIR: 'live' })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('holds real data'),
  });
});

test('--help lists every command and setting', async () => {
  const { stdout } = await (await commandForTest()).run(['--help']);
  const words =
    'serve demo setup-link invite-link backup restore move-to-postgres PORT HOST DATA_DIR DATABASE_URL';
  for (const word of words.split(' ')) {
    expect(stdout).toMatch(new RegExp(`^  ${word} .*\\w`, 'm'));
  }
  expect(stdout).not.toContain('undefined');
});
