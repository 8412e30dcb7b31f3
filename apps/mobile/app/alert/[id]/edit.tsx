import { useLocalSearchParams } from 'expo-router';
import { EditAlert } from '@/components/alerts/EditAlert';
import { MissingAlert } from '@/components/alerts/MissingAlert';
import { useAlert } from '@/lib/stores/alerts';

export default function EditAlertScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const alert = useAlert(id);
  return alert ? <EditAlert alert={alert} /> : <MissingAlert id={id} />;
}
