import {
  ROLE_HEADER,
  IDEMPOTENCY_KEY_HEADER,
  SERVER_TIME_HEADER,
  type Call,
  type CallInput,
  type CallReply,
  type FileReply,
} from '@guard/core/api/call';
import { pathOf } from '@guard/core/api/path';
import { errorSchema } from '@guard/core/schemas/fields';
import { MINUTE, SECOND } from '@guard/core/time/units';
import axios, { type AxiosResponse } from 'axios';
import { noteServerTime } from '../clock/trustedTime';
import { config } from '../device/config';
import { assertRadioOn } from '../device/network';
import { createObservable } from '../observable';
import { ApiError, localFailure } from './ApiError';
import { readFile, readJson, type DownloadedFile } from './replyBody';

export type Reply<C extends Call> = C['reply'] extends FileReply
  ? DownloadedFile
  : CallReply<C>;

export interface SendOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
  idempotencyKey?: string;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

const DEFAULT_TIMEOUT = 20 * SECOND;

/** For a call that carries a file, which can run to megabytes. */
export const FILE_TRANSFER = { timeoutMs: 10 * MINUTE };

/** The member's role according to the latest reply, if it named one. */
export const reportedRole = createObservable<{ role?: string }>({});

const client = axios.create({
  validateStatus: null,
  transformResponse: [],
  transitional: { clarifyTimeoutError: true },
  // Every byte of a header is paid for with each ping.
  headers: { Accept: false },
});

async function exchange(
  call: Call,
  { params, query, body }: RequestParts,
  { timeoutMs = DEFAULT_TIMEOUT, signal, idempotencyKey }: SendOptions,
  accessToken?: string,
) {
  if (!config.allowsPlainHttp && !/^https:\/\//i.test(config.serverUrl)) {
    throw localFailure('server_address');
  }
  try {
    assertRadioOn();
    return await client.request({
      method: call.method,
      baseURL: config.serverUrl,
      url: pathOf(call, params),
      params: query,
      // React Native would send an empty POST as a form, which the server refuses.
      data: body ?? (call.method === 'POST' ? {} : undefined),
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(idempotencyKey && { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey }),
      },
      responseType: typeof call.reply === 'string' ? 'arraybuffer' : 'text',
      timeout: timeoutMs,
      signal,
    });
  } catch (error) {
    const timedOut = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw localFailure(timedOut ? 'timeout' : 'network');
  }
}

function readReply(call: Call, response: AxiosResponse) {
  const { status } = response;
  try {
    if (status >= 300) {
      return new ApiError({ status, ...errorSchema.parse(readJson(response)) });
    }
    if (status === 204) {
      return null;
    }
    return typeof call.reply === 'string'
      ? readFile(response)
      : readJson(response);
  } catch {
    return localFailure('network');
  }
}

/** One request and its answer, with no thought for the session. */
export async function send<C extends Call>(
  call: C,
  input: CallInput<C>,
  options: SendOptions = {},
  accessToken?: string,
): Promise<Reply<C>> {
  const sentAt = Date.now();
  const parts = input as RequestParts;
  const response = await exchange(call, parts, options, accessToken);

  // A captive portal or a proxy can answer with any status, but not with this.
  const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
  if (!serverTime) {
    throw localFailure('network');
  }
  // A photo may come from the HTTP cache, with the time of its first download.
  if (call.reply !== 'image/jpeg') {
    noteServerTime({ serverTime, sentAt, receivedAt: Date.now() });
    reportedRole.set({ role: response.headers[ROLE_HEADER] });
  }

  const reply = readReply(call, response);
  if (reply instanceof ApiError) {
    throw reply;
  }
  return reply as Reply<C>;
}
