import type { Alert, PricePoint } from '@fpt/core/api';
import { formatMoney } from '@fpt/core/money';
import dayjs from 'dayjs';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import type { Reading } from '@/lib/alerts/chart';
import { PriceChart } from './PriceChart';

/** There once the price has changed: one price makes no chart. */
export function PriceHistory({ alert, history }: { alert: Alert; history: PricePoint[] }) {
  const { last_checked_at, last_price, last_price_approx, max_price, currency } = alert;
  // History has a point only for each change, so the last check carries the line on to the present.
  const readings: Reading[] =
    last_checked_at && last_price !== null
      ? [...history, { checked_at: last_checked_at, price: last_price }]
      : history;
  const prices = readings.map(({ price }) => price);
  if (new Set(prices).size < 2) return null;
  const money = (price: number) => formatMoney(price, currency, last_price_approx);
  const since = `Since ${dayjs(readings[0]?.checked_at).format('D MMM')}`;
  const range = `Low ${money(Math.min(...prices))} · High ${money(Math.max(...prices))}`;
  const budgetLabel = `Budget ${formatMoney(max_price, currency)}`;
  return (
    <Column accessible role="img" aria-label={`Price history. ${since}. ${range}. ${budgetLabel}.`}>
      <PriceChart readings={readings} budget={max_price} budgetLabel={budgetLabel} />
      <Row wrap spread>
        <AppText variant="secondary">{since}</AppText>
        <AppText variant="secondary">{range}</AppText>
      </Row>
    </Column>
  );
}
