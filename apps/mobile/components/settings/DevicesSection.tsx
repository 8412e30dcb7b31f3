import { useRouter } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import { DevicesSheet } from '@/components/account/DevicesSheet';
import { KeyLink } from '@/components/account/KeyLink';
import { AppText } from '@/components/ui/AppText';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRow } from './SheetRow';

export function DevicesSection() {
  const router = useRouter();
  return (
    <Section title="Devices">
      <RowsCard>
        <SheetRow
          glyph={QrCode}
          title="Add a device"
          detail="Also your way back after losing this one"
          sheet={(close) => (
            <Sheet title="Add a device" onClose={close}>
              <AppText tone="muted">
                Scan your link’s code with the other device, or paste the link there under “I already have
                alerts”. Keep it somewhere safe, and it brings your alerts back on a new phone.
              </AppText>
              <KeyLink hasQrCode />
            </Sheet>
          )}
        />
        <SheetRow
          glyph={MonitorSmartphone}
          title="Your devices"
          sheet={(close) => <DevicesSheet onClose={close} />}
        />
        <ListRow glyph={LogIn} title="Use a link from another device" onPress={() => router.push('/join')} />
      </RowsCard>
    </Section>
  );
}
