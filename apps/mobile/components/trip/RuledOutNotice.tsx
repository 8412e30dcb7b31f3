import type { RuledOut } from '@fpt/core/api';
import type { Trip } from '@fpt/core/trips';
import { Notice, type NoticeAction } from '@/components/ui/Notice';
import { describeRuledOut } from '@/lib/trips/guide';

interface Props {
  /** Nothing shows without one. */
  ruledOut: RuledOut | null | undefined;
  trip: Trip;
  action?: NoticeAction;
}

/** Why a trip has no price although fares exist. */
export function RuledOutNotice({ ruledOut, trip, action }: Props) {
  if (!ruledOut) return null;
  return <Notice {...describeRuledOut(ruledOut, trip)} actions={action && [action]} />;
}
