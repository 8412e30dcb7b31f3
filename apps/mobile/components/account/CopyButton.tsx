import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { copyText } from '@/lib/device/share';

export function CopyButton({
  label,
  text,
  kind,
}: {
  label: string;
  text: string;
  kind?: 'primary' | 'secondary';
}) {
  const [outcome, setOutcome] = useState<'Copied' | 'Not copied'>();
  useAnnouncement(outcome);
  const copy = () => copyText(text).then((isDone) => setOutcome(isDone ? 'Copied' : 'Not copied'));
  return <Button kind={kind} label={outcome ?? label} aria-live="polite" onPress={copy} />;
}
