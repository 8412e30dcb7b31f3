import { AlertList } from '@/components/alerts/AlertList';
import { DropsBell } from '@/components/drops/DropsBell';
import { AddButton } from '@/components/ui/AddButton';
import { Screen } from '@/components/ui/Screen';
import { SampleFaresTag } from '@/components/ui/Tag';
import { useAlertList } from '@/hooks/useAlertList';
import { useNavigate } from '@/hooks/useNavigate';

export default function AlertsScreen() {
  const listing = useAlertList();
  const { toNewAlert } = useNavigate();
  const create = () => toNewAlert();
  return (
    <Screen
      name="alerts"
      kind="tab"
      title="Alerts"
      accessory={
        <>
          <SampleFaresTag />
          <DropsBell />
        </>
      }
      hasOwnList
    >
      <AlertList {...listing} onCreate={create} />
      {listing.state === 'filled' && <AddButton label="Create alert" onPress={create} />}
    </Screen>
  );
}
