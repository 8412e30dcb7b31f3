import type { ComponentProps } from 'react';
import { CabinAndStopsFields } from '@/components/trip/CabinAndStopsFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

type Props = ComponentProps<typeof CabinAndStopsFields> & { onClose: () => void };

export function CabinAndStopsSheet({ onClose, ...fields }: Props) {
  return (
    <Sheet title="Cabin and stops" onClose={onClose}>
      <CabinAndStopsFields {...fields} />
      <Button kind="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
