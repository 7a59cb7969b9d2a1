import { isAxiosError } from 'axios';

import type { ErrorCode, Schemas } from './types';

/** `offline`: not sent. `no_response`: sent without an answer from the API. */
export type FailureCode = ErrorCode | 'offline' | 'no_response' | 'session_ended';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get isUnreachable(): boolean {
    return this.code === 'offline' || this.code === 'no_response';
  }

  /** True when the server decided on the request, so repeating it gives the same answer. */
  get isRefusal(): boolean {
    return (
      !this.isUnreachable && this.code !== 'internal_error' && this.code !== 'database_unavailable'
    );
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) {
    return new ApiError('internal_error', String(error));
  }
  // A response without a code came from a proxy or a captive portal.
  const { code = 'no_response', message = error.message, fieldErrors } = error.response?.data || {};
  const retryAfterSeconds = Number(error.response?.headers['retry-after']) || undefined;
  return new ApiError(code, message, fieldErrors ?? {}, retryAfterSeconds);
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
