import { Redirect, useLocalSearchParams } from 'expo-router';
import { AlertDetail } from '@/components/alerts/AlertDetail';
import { useAlert } from '@/lib/stores/alerts';

export default function AlertScreen() {
  const alert = useAlert(useLocalSearchParams<{ id: string }>().id);
  return alert ? <AlertDetail alert={alert} /> : <Redirect href="/" />;
}
