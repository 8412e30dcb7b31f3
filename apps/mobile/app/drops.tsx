import CheckCheck from 'lucide-react-native/icons/check-check';
import { DropList } from '@/components/drops/DropList';
import { AfterOnboarding } from '@/components/onboarding/AfterOnboarding';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useDropList } from '@/hooks/useDropList';

export default function DropsScreen() {
  const { drops, unread, markAllRead, open } = useDropList();
  const readAll = unread > 0 && (
    <IconButton glyph={CheckCheck} label="Mark all as read" onPress={markAllRead} />
  );
  return (
    <AfterOnboarding>
      <Screen name="drops" kind="page" title="Drops" accessory={readAll} hasOwnList>
        <DropList drops={drops} onOpen={open} />
      </Screen>
    </AfterOnboarding>
  );
}
