import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../source/callQueue';
import { addressOf } from './rateLimits';

/** Whom a signed-in request's fare calls are for. They are cancelled if the client hangs up before its reply. */
export function callerOf(request: FastifyRequest, reply: FastifyReply, urgency: 'confirm' | 'search') {
  const controller = new AbortController();
  const cancelIfUnanswered = () => {
    if (!reply.raw.writableEnded) controller.abort(new Error('the client hung up'));
  };
  if (reply.raw.destroyed) cancelIfUnanswered();
  else reply.raw.once('close', cancelIfUnanswered);
  const account = request.user.id;
  return { urgency, account, address: addressOf(request), signal: controller.signal } satisfies Caller;
}
