import UserRound from 'lucide-react-native/icons/user-round';
import { CopyButton } from '@/components/account/CopyButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/lib/stores/account';

export function AccountIdRow() {
  const id = useAccount((state) => state.user?.id);
  return (
    <ListRow
      glyph={UserRound}
      title="Account id"
      detail={id ?? 'Made once the server is reached'}
      trailing={id ? <CopyButton kind="secondary" label="Copy" text={id} /> : null}
    />
  );
}
