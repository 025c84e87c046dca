import {isAxiosError} from 'axios';

import type {ErrorBody} from './generated';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

/** A refusal or a failed call. `message` is text for the user. */
export class ApiError extends Error {
  /** Null if no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number | null, body: Partial<ErrorBody> = {}) {
    super(body.message ?? GENERIC_MESSAGE);
    this.status = status;
    this.code = body.code ?? 'unknown';
    this.field = body.field;
  }

  /** Whether the same request can succeed later. After a 401 that takes a new sign-in. */
  get isRetryable(): boolean {
    return (
      this.status === null ||
      this.status >= 500 ||
      RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}

export function createUnreachableError(): ApiError {
  return new ApiError(null, {
    code: 'unreachable',
    message: "Can't reach Porchlight. Check your connection and try again.",
  });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<ErrorBody | null>(error)) {
    return new ApiError(400);
  }
  return error.response
    ? new ApiError(error.response.status, error.response.data ?? {})
    : createUnreachableError();
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns text for the user, never the technical message of an unexpected error. */
export function getErrorMessage(error: unknown): string {
  return toApiError(error).message;
}
