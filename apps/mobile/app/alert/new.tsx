import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { AlertFormScreen } from '@/components/alerts/AlertFormScreen';
import { createAlert } from '@/lib/alerts/actions';
import { newId } from '@/lib/device/newId';
import { readDraft } from '@/lib/links';

export default function NewAlertScreen() {
  const { draft, via } = useLocalSearchParams<{ draft?: string; via?: string }>();
  const router = useRouter();
  const [id] = useState(newId);
  return (
    <AlertFormScreen
      draft={readDraft(draft)}
      onSave={async (fields) => {
        await createAlert(id, fields, via === 'copilot' ? via : 'form');
        router.dismissTo('/');
      }}
    />
  );
}
