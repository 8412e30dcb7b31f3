import { AccountIdRow } from '@/components/settings/AccountIdRow';
import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';

/** In place of a purchase, on a server that grants none. */
export function OperatorOnly() {
  return (
    <Column>
      <Notice
        isStatic
        title="Only the operator can grant premium"
        text="Nothing is sold or charged here. Send your account id to whoever runs this server, then restore."
      />
      <RowsCard>
        <AccountIdRow />
      </RowsCard>
    </Column>
  );
}
