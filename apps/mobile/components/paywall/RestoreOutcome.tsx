import type { User } from '@fpt/core/api';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';

/** What "Restore purchases" found, once it has been asked. */
export function RestoreOutcome({ user, error }: { user: User | undefined; error: unknown }) {
  if (!user) return <FailureNotice error={error} />;
  return user.is_premium ? (
    <Notice tone="accent" title="Premium restored" />
  ) : (
    <Notice title="Nothing to restore" text="This account has no premium running." />
  );
}
