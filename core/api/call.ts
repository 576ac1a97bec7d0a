import type { z } from 'zod';
import type { Role } from '../schemas/role';

export const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A reply that is a file rather than JSON. */
export type FileReply =
  'text/csv' | typeof XLSX | 'application/pdf' | 'image/jpeg';

/**
 * One HTTP call. The server takes its validation, access rule and OpenAPI
 * entry from this, and the app its types.
 */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: string;
  summary: string;
  access: 'anyone' | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType | FileReply;
  /** 200 unless stated. */
  status?: 201 | 204;
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type CallInput<C extends Call> = {
  [P in Part & keyof C]: z.input<C[P]>;
};

/** What a handler receives, after validation and cleaning. */
export type CallParsed<C extends Call> = {
  [P in Part & keyof C]: z.output<C[P]>;
};

export type CallReply<C extends Call> = z.output<C['reply']>;

/** Every reply carries the server's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A write that is sent again with the same value is done once. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** Every reply to a signed-in GET carries the member's present role. */
export const ROLE_HEADER = 'x-role';
