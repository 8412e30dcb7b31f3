import type { Device } from '@fpt/core/api';
import { formatAge } from '@fpt/core/dates';
import { useMutation, useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/useNow';
import { removeDevice } from '@/lib/account/actions';
import { api } from '@/lib/api/endpoints';

const nameOf = ({ name }: Device) => name ?? 'Unnamed device';

function detailOf({ is_current, last_seen_at, gets_pushes }: Device, now: number) {
  const use = is_current ? 'This device' : `Last used ${formatAge(last_seen_at, now)}`;
  return gets_pushes ? `${use} · Gets pushes` : use;
}

export function DevicesSheet({ onClose }: { onClose: () => void }) {
  const now = useNow();
  const [asked, setAsked] = useState<Device>();
  const devices = useQuery({ queryKey: ['devices'], queryFn: api.devices, gcTime: 0, staleTime: 0 });
  const removal = useMutation({
    mutationFn: (id: string) => removeDevice(id).then(() => devices.refetch()),
    onSuccess: () => setAsked(undefined),
  });

  if (asked) {
    return (
      <Sheet title={`Remove ${nameOf(asked)}?`} onClose={onClose}>
        <AppText tone="muted">
          It stops getting your drops, and erases its copy of your alerts when it next connects. If it is in
          someone else’s hands, make a new link too.
        </AppText>
        <FailureNotice error={removal.error} />
        <Column>
          <Button label="Keep device" onPress={() => setAsked(undefined)} />
          <Button
            kind="danger"
            label="Remove device"
            isBusy={removal.isPending}
            onPress={() => removal.mutate(asked.id)}
          />
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet title="Your devices" onClose={onClose}>
      {devices.isPending && <Loading label="Loading your devices" />}
      <FailureNotice error={devices.error} onRetry={() => void devices.refetch()} />
      {devices.data && (
        <RowsCard>
          {devices.data.map((device) => (
            <ListRow
              key={device.id}
              glyph={Smartphone}
              title={nameOf(device)}
              detail={detailOf(device, now)}
              trailing={
                !device.is_current && (
                  <Button
                    kind="danger"
                    label="Remove"
                    aria-label={`Remove ${nameOf(device)}`}
                    onPress={() => setAsked(device)}
                  />
                )
              }
            />
          ))}
        </RowsCard>
      )}
    </Sheet>
  );
}
