import type { ErrorBody } from '@guard/core/schemas/fields';

export interface ApiFailure extends ErrorBody {
  /** The HTTP status, or 0 when no answer came from this app's own server. */
  status: number;
}

/** Failures that arise on the device; the server's have codes of their own. */
const LOCAL_FAILURES = {
  network: { status: 0, message: 'The server could not be reached.' },
  timeout: { status: 0, message: 'The server took too long to answer.' },
  server_address: { status: 0, message: 'SERVER_URL must start with https.' },
  not_signed_in: { status: 401, message: 'That member is not signed in here.' },
};

export class ApiError extends Error implements ApiFailure {
  readonly status: number;
  readonly code: string;
  readonly field?: string;

  constructor({ status, code, message, field }: ApiFailure) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

export const localFailure = (code: keyof typeof LOCAL_FAILURES) =>
  new ApiError({ code, ...LOCAL_FAILURES[code] });

/** True of a thrown `ApiError`, and of the plain copy that RTK Query keeps. */
export const isApiFailure = (error: unknown): error is ApiFailure =>
  typeof error === 'object' &&
  error !== null &&
  'status' in error &&
  'code' in error;

export const hasStatus = (error: unknown, status: number) =>
  isApiFailure(error) && error.status === status;

export const hasCode = (error: unknown, code: string) =>
  isApiFailure(error) && error.code === code;

/** No answer came, or the server failed on the way: the write may have been done. */
export const isOutcomeUnknown = (error: unknown) =>
  isApiFailure(error) && (error.status === 0 || error.status >= 500);
