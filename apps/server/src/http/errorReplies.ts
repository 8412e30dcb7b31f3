import { ERROR_STATUSES, type ErrorBody } from '@fpt/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, StorageError } from '../errors';

export const MAX_BODY_BYTES = 64 * 1024;

function invalidInput(issue: NonNullable<FastifyError['validation']>[number]): ApiError {
  const [unknownField] = (issue.params.keys as string[] | undefined) ?? [];
  if (unknownField)
    return new ApiError('invalid', `${unknownField} is not a field that can be set here.`, unknownField);
  const field = issue.instancePath.split('/')[1] || undefined;
  return new ApiError('invalid', `${field ?? 'body'}: ${issue.message}`, field);
}

function storageUnavailable({ fault }: StorageError): ApiError {
  const [message, seconds] =
    fault === 'locked'
      ? ['The server is busy. Try again in a moment.', 5]
      : ['The server cannot save anything just now. Try again later.', 60];
  return new ApiError('storage_unavailable', message, undefined, seconds);
}

function refusalFor(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof StorageError) return storageUnavailable(error);
  if (error.validation?.[0]) return invalidInput(error.validation[0]);
  if (error.statusCode === 413)
    return new ApiError('too_large', `A request body is at most ${MAX_BODY_BYTES / 1024} KB.`);
  if (error.statusCode === 404 || error.statusCode === 414)
    return new ApiError('not_found', 'There is nothing at this address.');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid', error.message);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  const route = request.routeOptions.url;
  if (!refusal) request.log.error({ err: error, route }, 'A request failed');
  if (error instanceof StorageError)
    request.log.warn({ route, reason: error.message }, 'The database failed');
  const { code, message, field, retryAfterSeconds } =
    refusal ?? new ApiError('internal', 'Something went wrong on the server.');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  void reply.code(ERROR_STATUSES[code]).send({ error: { code, message, field } } satisfies ErrorBody);
}
