import * as z from 'zod';

export const ERROR_STATUSES = {
  invalid: 400,
  unauthorized: 401,
  alert_limit: 402,
  premium_required: 402,
  forbidden: 403,
  not_found: 404,
  account_deleted: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  prices_unavailable: 503,
  storage_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional(),
  }),
});
export type ErrorBody = z.output<typeof errorSchema>;
