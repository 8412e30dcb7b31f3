import Crown from 'lucide-react-native/icons/crown';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/stores/account';

export function LostPremiumNotice() {
  if (!useAccount((state) => state.hasLostPremium)) return null;
  return (
    <Notice
      glyph={Crown}
      title="Premium did not carry over"
      text="It belonged to the account that this device had before. Whoever runs the server can give it back, with the account id in Settings."
      actions={[{ label: 'Dismiss', onPress: () => useAccount.setState({ hasLostPremium: false }) }]}
    />
  );
}
