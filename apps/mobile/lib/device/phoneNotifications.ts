/** What local notifications and remote pushes share on a phone. */
import type { Message } from '@fpt/core/api';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import { currencySchema } from '@fpt/core/trips';

export const CHANNEL = 'price-drops';

export async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Price drops',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const dataSchema = z
  .object({
    id: z.string(),
    alert_id: z.string(),
    offer_id: z.string(),
    price: z.number(),
    currency: currencySchema,
  })
  .partial();

/** A push's data has been through an operator's relay, so it may be anything. */
export function messageOf({ request: { identifier, content } }: Notifications.Notification): Message {
  const data = dataSchema.safeParse(content.data).data;
  return { id: identifier, ...data, title: content.title ?? '', body: content.body ?? '' };
}
