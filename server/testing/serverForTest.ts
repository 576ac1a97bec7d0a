import type { AgencyChange } from '@guard/core/schemas/agency';
import { onTestFinished } from 'vitest';
import { startTestServer, type TestServerOptions } from './testServer';

/** A test server that closes when the current test ends. */
export async function serverForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** The same, with an agency that has its staff, one guard and one post. */
export async function agencyForTest(
  options?: TestServerOptions,
  settings?: AgencyChange,
) {
  const server = await serverForTest(options);
  const agency = await server.createAgency(settings);
  const { admin, commander, hr } = agency;
  const guard = await agency.addGuard();
  const post = await agency.addPost();
  return { server, agency, admin, commander, hr, guard, post };
}
