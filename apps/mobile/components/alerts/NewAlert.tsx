import { type AlertFields, type CreatedVia } from '@fpt/core/alerts';
import { useState } from 'react';
import { UnreadNotice } from '@/components/copilot/UnreadNotice';
import { Notice } from '@/components/ui/Notice';
import { useNavigate } from '@/hooks/useNavigate';
import { createAlert } from '@/lib/alerts/actions';
import { lackOfRoom } from '@/lib/alerts/room';
import { countEvent } from '@/lib/analytics';
import { useCopilotEntry } from '@/lib/copilot/entry';
import { newId } from '@/lib/device/newId';
import type { Draft } from '@/lib/links';
import { useIsPremium } from '@/lib/stores/account';
import { AlertFormScreen } from './AlertFormScreen';

interface Props {
  draft: Draft;
  via: CreatedVia;
}

export function NewAlert({ draft, via }: Props) {
  const { toAlerts } = useNavigate();
  const [attempt] = useState(() => (via === 'copilot' ? useCopilotEntry.getState().attempt : undefined));
  // One id for every try, so that a retry after a lost answer makes no second alert.
  const [id] = useState(() => attempt?.alertId ?? newId());
  // Only a link or a reload leads here with no room: the app's own buttons open the Paywall.
  const [remedy] = useState(() => lackOfRoom('toHold'));
  const isPremium = useIsPremium();

  async function save(fields: AlertFields) {
    await createAlert(id, fields, via);
    countEvent('alert_saved');
  }

  return (
    <AlertFormScreen draft={draft} via={via} onSave={save} onSaved={toAlerts}>
      {attempt && <UnreadNotice attempt={attempt} />}
      {remedy && !isPremium && <Notice title="No room on the free plan" text={remedy} />}
    </AlertFormScreen>
  );
}
