import type { Problem } from '@dodam/domain/schemas/common';
import { commonNow } from '@/libs/i18n/common';

/** A failed call. Its message is a sentence for the person, in their language. */
export class ApiError extends Error {
  /** The server's code, or `unreachable`, `timeout`, `signed_out` or `server_error`. */
  readonly code: string;

  constructor(
    code: 'unreachable' | 'timeout' | 'signed_out' | 'server_error',
    readonly status?: number,
    readonly problem?: Problem,
  ) {
    super(problem?.detail ?? commonNow().failures[code]);
    this.code = problem?.code ?? code;
  }

  /** The server said no. After any other failure the call may or may not have acted. */
  get refused(): boolean {
    return this.problem !== undefined && this.problem.status < 500;
  }
}

export const hasCode = (error: unknown, ...codes: string[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

export const isRefusal = (error: unknown): error is ApiError => error instanceof ApiError && error.refused;

export const errorSentence = (error: unknown): string =>
  error instanceof ApiError ? error.message : commonNow().failures.unknown;
