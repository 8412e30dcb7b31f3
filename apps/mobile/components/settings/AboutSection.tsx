import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import { Linking } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowsCard, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { CREDITS } from '@/constants/credits';
import { AccountIdRow } from './AccountIdRow';
import { SheetRow } from './SheetRow';

export function AboutSection() {
  return (
    <Section title="About">
      <RowsCard>
        <AccountIdRow />
        <SheetRow glyph={Info} title="Data credits" sheet={(close) => <CreditsSheet onClose={close} />} />
      </RowsCard>
    </Section>
  );
}

// With no browser to open, the address is still there to read.
const visit = (url: string) => Linking.openURL(url).catch(() => {});

function CreditsSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Data credits" onClose={onClose}>
      {CREDITS.map(({ title, note, sources }) => (
        <Section key={title} title={title}>
          <RowsCard>
            {sources.map(({ name, licence, url }) => (
              <ListRow
                key={name}
                title={name}
                detail={`${licence} · ${url.replace('https://', '')}`}
                trailing={<Icon glyph={ExternalLink} small />}
                onPress={() => visit(url)}
              />
            ))}
          </RowsCard>
          {note && <AppText variant="secondary">{note}</AppText>}
        </Section>
      ))}
    </Sheet>
  );
}
