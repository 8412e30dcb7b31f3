import Database from 'lucide-react-native/icons/database';
import Trash from 'lucide-react-native/icons/trash';
import { DeleteDataSheet } from '@/components/account/DeleteDataSheet';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SheetRow } from './SheetRow';

const STORED =
  'Your alerts with their prices and drops, these settings and your plan. For each device: its kind, when it was ' +
  'last used and where to push to it. No name or email, and screens are counted without your account.';

export function DataSection() {
  return (
    <Section title="Your data">
      <RowsCard>
        <ListRow glyph={Database} title="What the server stores" detail={STORED} />
        <SheetRow
          glyph={Trash}
          title="Delete my data"
          sheet={(close) => <DeleteDataSheet onClose={close} />}
        />
      </RowsCard>
    </Section>
  );
}
