import Info from 'lucide-react-native/icons/info';
import { AppText } from '@/components/ui/AppText';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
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

function CreditsSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Data credits" onClose={onClose}>
      {CREDITS.map(({ title, note, sources }) => (
        <Section key={title} title={title}>
          <Card>
            {sources.map(({ name, licence, url }) => (
              <Column key={name} gap="xs">
                <AppText variant="row">{name}</AppText>
                <AppText variant="secondary" selectable>
                  {licence} · {url}
                </AppText>
              </Column>
            ))}
            {note && <AppText variant="secondary">{note}</AppText>}
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
