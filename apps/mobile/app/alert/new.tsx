import { useLocalSearchParams } from 'expo-router';
import { NewAlert } from '@/components/alerts/NewAlert';
import { AfterOnboarding } from '@/components/onboarding/AfterOnboarding';
import { readDraft } from '@/lib/links';

export default function NewAlertScreen() {
  const { draft, via } = useLocalSearchParams<{
    draft?: string;
    via?: string;
  }>();
  return (
    <AfterOnboarding>
      <NewAlert draft={readDraft(draft)} via={via === 'copilot' ? via : 'form'} />
    </AfterOnboarding>
  );
}
