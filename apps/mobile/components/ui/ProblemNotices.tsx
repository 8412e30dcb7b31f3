import WifiOff from 'lucide-react-native/icons/wifi-off';
import { toFailure } from '@/lib/api/failure';
import { useIsOnline } from '@/lib/stores/device';
import { Notice } from './Notice';

/** There only while the device is offline. `text` says what that means on this screen. */
export function OfflineNotice({ text }: { text: string }) {
  return useIsOnline() ? null : <Notice glyph={WifiOff} title="You're offline" text={text} />;
}

/** There only when a request has failed. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title={toFailure(error).message}
      actions={onRetry && [{ label: 'Retry', onPress: onRetry }]}
    />
  );
}
