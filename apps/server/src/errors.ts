import type { ErrorCode } from '@fpt/core/api';
import type { Problem } from '@fpt/core/trips';

/** A refusal that the caller gets as the API's error body. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const pricesUnavailable = () => new ApiError('prices_unavailable', 'Prices unavailable, try again');

export function refuseProblems([problem]: readonly Problem[]): void {
  if (problem) throw new ApiError('invalid', problem.message, problem.field);
}

/** Something the operator can put right. It is printed as one line, with no stack. */
export class OperatorError extends Error {}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
