import type { ErrorBody, ErrorCode } from '@fpt/core/api';
import { isAxiosError } from 'axios';

export const PRICES_UNAVAILABLE = 'Prices unavailable, try again';

/** A request that did not succeed, with a message fit to show. */
export class ApiFailure extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** No answer, or one from something else at the server's address. */
export const unreachable = () =>
  new ApiFailure('unreachable', "Can't reach the server. Try again in a moment.");

export function toFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  if (!isAxiosError<Partial<ErrorBody>>(error))
    return new ApiFailure('internal', 'Something went wrong. Try again.');
  const refusal = error.response?.data?.error;
  return refusal?.code ? new ApiFailure(refusal.code, refusal.message, refusal.field) : unreachable();
}

export const failedWith = (error: unknown, ...codes: ApiFailure['code'][]): boolean =>
  codes.includes(toFailure(error).code);

/** For `catch`, where these refusals mean that the work is already done. */
export const ignoring =
  (...codes: ApiFailure['code'][]) =>
  (error: unknown): void => {
    if (!failedWith(error, ...codes)) throw error;
  };
