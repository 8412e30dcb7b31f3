import * as z from 'zod';
import { userSchema } from './accounts';
import { alertSchema } from './alerts';
import { dropNotificationSchema } from './drops';
import { serverFactsSchema } from './health';

/** All that an open app polls for. */
export const syncSchema = z.object({
  user: userSchema,
  server: serverFactsSchema,
  alerts: z.array(alertSchema),
  drops: z.array(dropNotificationSchema),
});
export type Sync = z.output<typeof syncSchema>;
