import type { ErrorCode } from '@fpt/core/api';
import type { Problem } from '@fpt/core/trips';

/** A refusal that the caller gets as the API's error body. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const pricesUnavailable = () => new ApiError('prices_unavailable', 'Prices unavailable, try again');

export function rateLimited(what: string, waitMs: number): ApiError {
  const seconds = Math.ceil(waitMs / 1000);
  const wait =
    seconds <= 120
      ? `${seconds} s`
      : seconds <= 7200
        ? `${Math.ceil(seconds / 60)} min`
        : `${Math.ceil(seconds / 3600)} h`;
  return new ApiError('rate_limited', `Too many ${what}. Try again in ${wait}.`, undefined, seconds);
}

/** The database cannot be used now: another process holds its write lock, its disk is full, or it cannot be read or written. */
export class StorageError extends Error {
  constructor(
    readonly fault: 'locked' | 'full' | 'broken',
    cause: Error,
  ) {
    super(cause.message, { cause });
  }
}

export function refuseProblems([problem]: readonly Problem[]): void {
  if (problem) throw new ApiError('invalid', problem.message, problem.field);
}

/** Something the operator can put right. It is printed as one line, with no stack. */
export class OperatorError extends Error {}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
