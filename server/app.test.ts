import { expect, test } from 'vitest';
import { agencyForTest } from './testing/serverForTest';

test('the OpenAPI document describes every call', async () => {
  const { server, agency, guard, post } = await agencyForTest();
  await agency.addShift({ guard, post });
  const { paths } = (await server.app.http.inject('/openapi.json')).json();
  for (const call of server.app.calls) {
    const path = call.path.replace(/:(\w+)/g, '{$1}');
    expect(paths[path][call.method.toLowerCase()].summary).toBe(call.summary);
  }
});
