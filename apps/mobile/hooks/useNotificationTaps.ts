import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { countEvent } from '@/lib/analytics';
import { notifier } from '@/lib/device/notifier';
import { flightHref } from '@/lib/links';
import { useDrops } from '@/lib/stores/drops';

export function useNotificationTaps(): void {
  const router = useRouter();
  useEffect(
    () =>
      notifier.onTap((tapped) => {
        if (!tapped.offer_id) return;
        useDrops.setState({ tapped });
        router.push(flightHref(tapped.offer_id, { alertId: tapped.alert_id }));
        countEvent('notification_opened');
      }),
    [router],
  );
}
