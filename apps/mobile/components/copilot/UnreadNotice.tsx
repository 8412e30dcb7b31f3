import { listOf } from '@fpt/core/trips';
import { Notice } from '@/components/ui/Notice';
import { quoted } from '@/lib/copilot/chips';
import type { Attempt } from '@/lib/copilot/entry';

/** On the form that Confirm opened, where a default now stands in each field that was left open. */
export function UnreadNotice({ attempt: { unread, toCheck } }: { attempt: Attempt }) {
  const check = toCheck.length > 0 ? `Check ${listOf(toCheck, 'and')}` : undefined;
  if (unread.length === 0) return check && <Notice title={check} text="Your sentence left this open." />;
  return (
    <Notice title={check ?? 'Check this alert'} text={`Copilot did not understand ${quoted(unread)}.`} />
  );
}
