import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { copyText } from '@/lib/device/share';
import { useAccount } from '@/lib/stores/account';

export function AccountIdRow() {
  const id = useAccount((state) => state.user?.id);
  const [outcome, setOutcome] = useState<'Copied' | 'Not copied'>();
  useAnnouncement(outcome);
  const copy = (text: string) =>
    copyText(text).then((isDone) => setOutcome(isDone ? 'Copied' : 'Not copied'));
  return (
    <ListRow
      glyph={UserRound}
      title="Account id"
      detail={id ?? 'Made once the server is reached'}
      trailing={
        id ? (
          <Button kind="secondary" label={outcome ?? 'Copy'} aria-live="polite" onPress={() => copy(id)} />
        ) : null
      }
    />
  );
}
