import { deepStrictEqual } from 'node:assert';
import type { Call, CallInput, CallReply } from '@guard/core/api/call';
import { pathOf } from '@guard/core/api/path';
import type { ErrorBody } from '@guard/core/schemas/fields';
import type { FastifyInstance, InjectOptions } from 'fastify';

export type TestReply<C extends Call> = C['reply'] extends string
  ? Buffer
  : CallReply<C>;

export interface LooseInput {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export function urlOf(call: Call, { params, query }: LooseInput) {
  const path = pathOf(call, params);
  const search = new URLSearchParams(
    Object.entries(query ?? {})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]): [string, string] => [name, String(value)]),
  );
  return search.size > 0 ? `${path}?${search}` : path;
}

export function createTestClient(
  http: FastifyInstance,
  accessToken: () => string | undefined,
) {
  /** Sends anything, and returns whatever comes back. */
  function send(
    declared: Call,
    input: LooseInput = {},
    more: InjectOptions = {},
  ) {
    const token = accessToken();
    const hasBody = input.body !== undefined;
    return http.inject({
      method: declared.method,
      url: urlOf(declared, input),
      ...(hasBody && { payload: JSON.stringify(input.body) }),
      ...more,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(hasBody && { 'content-type': 'application/json' }),
        ...more.headers,
      },
    });
  }

  /** Makes a call that must succeed, with a reply that fits its schema exactly. */
  async function call<C extends Call>(
    declared: C,
    input?: Partial<CallInput<C>>,
  ): Promise<TestReply<C>> {
    const response = await send(declared, input as LooseInput);
    if (response.statusCode >= 300) {
      throw new Error(
        `${declared.method} ${declared.path} answered ${response.statusCode}: ${response.body}`,
      );
    }
    if (typeof declared.reply === 'string') {
      return response.rawPayload as TestReply<C>;
    }
    const reply = response.body ? response.json() : undefined;
    // The clone lets Jest pass a declaration from inside its sandbox.
    deepStrictEqual(reply, structuredClone(declared.reply.parse(reply)));
    return reply as TestReply<C>;
  }

  /** Makes a call that must fail. */
  async function refused(declared: Call, input?: LooseInput) {
    const response = await send(declared, input);
    if (response.statusCode < 400) {
      throw new Error(`${declared.method} ${declared.path} was not refused`);
    }
    return { status: response.statusCode, ...response.json<ErrorBody>() };
  }

  return { call, refused, send };
}
export type TestClient = ReturnType<typeof createTestClient>;
