import { useLocalSearchParams } from 'expo-router';
import { AlertDetail } from '@/components/alerts/AlertDetail';
import { MissingAlert } from '@/components/alerts/MissingAlert';
import { useAlert } from '@/lib/stores/alerts';

export default function AlertScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const alert = useAlert(id);
  return alert ? <AlertDetail alert={alert} /> : <MissingAlert id={id} />;
}
