import { useMutation } from '@tanstack/react-query';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { copyText } from '@/lib/device/share';

interface Props {
  title: string;
  text: string;
  action: string;
  copied: string;
}

/** A problem whose way out is to take some text elsewhere. */
export function CopyNotice({ title, text, action, copied }: Props) {
  const copy = useMutation({ mutationFn: copyText });
  const label = copy.data && copy.variables === copied ? 'Copied' : action;
  return (
    <Notice title={title} text={text} actions={[{ label, onPress: () => copy.mutate(copied) }]}>
      {copy.data === false && (
        <AppText variant="secondary" tone="text" selectable>
          {`Couldn't copy. Select it here:\n${copied}`}
        </AppText>
      )}
    </Notice>
  );
}
