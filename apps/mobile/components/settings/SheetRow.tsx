import { useState, type ComponentProps, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  sheet: (close: () => void) => ReactNode;
}

/** A row that opens a sheet. */
export function SheetRow({ sheet, ...row }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setIsOpen(true)} />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}
