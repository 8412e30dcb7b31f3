import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { SampleFaresTag, Tag } from '@/components/ui/Tag';
import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import type { Offer } from '@fpt/core/itineraries';
import { formatMoney } from '@fpt/core/money';
import { routeName } from '@fpt/core/trips';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { OfferRow } from '@/components/flight/OfferRow';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { changeAlert, deleteAlert, refreshDetail, simulateDrop } from '@/lib/alerts/actions';
import {
  againstBudget,
  lastPrice,
  nextAlertAt,
  routeTags,
  STATUS_TAGS,
  tripDates,
  tripOptions,
  whyNoPrice,
} from '@/lib/alerts/wording';
import { alertHref } from '@/lib/links';
import { useIsDemo } from '@/lib/stores/account';
import { useAlerts } from '@/lib/stores/alerts';
import { markDropsSeen } from '@/lib/stores/drops';
import { PriceChart } from './PriceChart';

export function AlertDetail({ alert }: { alert: Alert }) {
  const { id, last_price, max_price, currency } = alert;
  const [router, now, isDemo] = [useRouter(), useNow(), useIsDemo()];
  const { back, toFlight } = useNavigate();
  const detail = useAlerts((state) => state.details.find((entry) => entry.id === id));
  const load = useQuery({
    queryKey: ['alert', id, alert.last_checked_at],
    queryFn: () => refreshDetail(id),
    staleTime: 0,
  });
  const action = useMutation({ mutationFn: (run: () => Promise<unknown>) => run() });
  const change = (fields: Parameters<typeof changeAlert>[1]) => () =>
    action.mutate(() => changeAlert(id, fields));
  useFocusEffect(useCallback(() => () => markDropsSeen(id), [id]));
  const runs = isRunning(alert.status);
  const standing = last_price === null ? null : againstBudget(last_price, max_price, currency);
  const [best, ...others] = detail?.offers ?? [];
  const row = (offer: Offer) => (
    <OfferRow key={offer.id} offer={offer} onPress={() => toFlight(offer, { alertId: id })} />
  );
  return (
    <Screen name="alert_detail" kind="page" title={routeName(alert)}>
      <Column>
        <Row wrap>
          <Tag {...STATUS_TAGS[alert.status]} />
          <SampleFaresTag />
        </Row>
        <AppText variant="secondary">
          {routeTags(alert)} · {tripDates(alert, now)} · {tripOptions(alert)}
        </AppText>
        <AppText variant={standing ? 'headlinePrice' : 'section'}>
          {lastPrice(alert) ?? whyNoPrice(alert, now)}
        </AppText>
        {standing && (
          <AppText variant="row" tone={standing.tone}>
            {standing.text}
          </AppText>
        )}
        {runs && <AppText variant="secondary">{nextAlertAt(alert)}</AppText>}
      </Column>
      {detail && detail.history.length > 0 && <PriceChart history={detail.history} budget={max_price} />}
      <OfflineNotice text="This is the last price seen." />
      <FailureNotice error={action.error ?? load.error} />
      {alert.last_notified_price !== null && (last_price ?? 0) > max_price && (
        <Notice
          title="The fare is back above your budget"
          actions={[
            {
              label: `Tell me again under ${formatMoney(max_price, currency)}`,
              onPress: change({ last_notified_price: null }),
            },
          ]}
        />
      )}
      {isDemo && runs && (
        <Button
          kind="secondary"
          label="Simulate a drop"
          isBusy={action.isPending}
          onPress={() => action.mutate(() => simulateDrop(id))}
        />
      )}
      {best && <Section title="Best offer">{row(best)}</Section>}
      {others.length > 0 && <Section title="Latest offers">{others.map(row)}</Section>}
      <Column>
        <Button kind="secondary" label="Edit" onPress={() => router.push(`${alertHref(id)}/edit`)} />
        {alert.status !== 'expired' && (
          <Button
            kind="secondary"
            label={runs ? 'Pause' : 'Resume'}
            onPress={change({ status: runs ? 'paused' : 'active' })}
          />
        )}
        <Button
          kind="danger"
          label="Delete"
          onPress={() => {
            deleteAlert(id);
            back();
          }}
        />
      </Column>
    </Screen>
  );
}
