import type { ErrorBody } from '@guard/core/schemas/fields';

/** An answer other than success. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { message: this.message, code: this.code, field: this.field };
  }
}

/** The request breaks a rule. */
export const refusal = (code: string, message: string, field?: string) =>
  new ApiError(422, code, message, field);

/** Also the answer for another agency's record, or another guard's. */
export const notFound = (noun: string, field?: string) =>
  new ApiError(404, 'not_found', `That ${noun} was not found.`, field);

export const notAllowed = (message = 'Your role is not allowed to do this.') =>
  new ApiError(403, 'not_allowed', message);

export const tooLarge = (message: string, field?: string) =>
  new ApiError(413, 'too_large', message, field);

export const notSignedIn = () =>
  new ApiError(401, 'not_signed_in', 'Sign in to continue.');

export function slowDown(what: string, waitMs: number) {
  const seconds = Math.ceil(waitMs / 1000);
  const message = `${what} Try again in ${seconds} s.`;
  return new ApiError(429, 'slow_down', message, undefined, seconds);
}

/** The row, or a 404 that names what is missing. */
export function found<Row>(row: Row | undefined, noun: string, field?: string) {
  if (row === undefined) {
    throw notFound(noun, field);
  }
  return row;
}
