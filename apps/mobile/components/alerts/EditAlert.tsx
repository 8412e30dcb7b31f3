import type { AlertFields } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { useNavigate } from '@/hooks/useNavigate';
import { changeAlert } from '@/lib/alerts/actions';
import { countEvent } from '@/lib/analytics';
import { AlertFormScreen } from './AlertFormScreen';

export function EditAlert({ alert }: { alert: Alert }) {
  const { back } = useNavigate();

  async function save(fields: AlertFields) {
    await changeAlert(alert.id, fields);
    countEvent('alert_edited');
  }

  return <AlertFormScreen draft={alert} saved={alert} onSave={save} onSaved={back} />;
}
