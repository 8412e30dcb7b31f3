import { Redirect, useLocalSearchParams } from 'expo-router';
import { AlertFormScreen } from '@/components/alerts/AlertFormScreen';
import { useNavigate } from '@/hooks/useNavigate';
import { changeAlert } from '@/lib/alerts/actions';
import { useAlert } from '@/lib/stores/alerts';

export default function EditAlertScreen() {
  const alert = useAlert(useLocalSearchParams<{ id: string }>().id);
  const { back } = useNavigate();
  if (!alert) return <Redirect href="/" />;
  return (
    <AlertFormScreen
      draft={alert}
      saved={alert}
      onSave={async (fields) => {
        await changeAlert(alert.id, fields);
        back();
      }}
    />
  );
}
