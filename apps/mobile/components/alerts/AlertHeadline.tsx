import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { formatMoney, partyBudget } from '@fpt/core/money';
import { describeTripOptions, isReturnTrip, routeName } from '@fpt/core/trips';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CappedText } from '@/components/ui/CappedText';
import { Facts } from '@/components/ui/Facts';
import { Column, Row } from '@/components/ui/Flex';
import { LargePrice } from '@/components/ui/LargePrice';
import { SampleFaresTag, Tag } from '@/components/ui/Tag';
import { againstBudget, statusTag, whereAndWhen, whyNoPrice } from '@/lib/alerts/wording';
import { ageOfPrice } from '@/lib/browse/age';
import { useAccount } from '@/lib/stores/account';

interface Props {
  alert: Alert;
  now: number;
}

function Price({ alert, now }: Props) {
  const hasQuota = useAccount(({ server }) => server?.has_quota ?? false);
  const { last_price, last_price_approx, max_price, currency, passengers } = alert;
  const inAll = `${formatMoney(partyBudget(max_price, passengers, currency), currency)} for ${passengers}`;
  if (last_price === null) {
    return (
      <Column gap="xs">
        <AppText variant="sheetTitle">{whyNoPrice(alert, hasQuota, now)}</AppText>
        <AppText variant="secondary">
          Your budget is {formatMoney(max_price, currency)} per person{passengers > 1 && `, ${inAll}`}.
          {alert.last_checked_at !== null &&
            !alert.ruled_out &&
            ' More days, more stops or nearby airports may find a flight.'}
        </AppText>
      </Column>
    );
  }
  const age = alert.last_checked_at && ageOfPrice(Date.parse(alert.last_checked_at), now);
  const standing = againstBudget(last_price, max_price, currency);
  return (
    <Column gap="xs">
      <Row wrap style={styles.price}>
        <LargePrice
          variant="headlinePrice"
          amount={last_price}
          currency={currency}
          approx={last_price_approx}
        />
        <AppText variant="secondary">
          {isReturnTrip(alert) ? 'per person, return' : 'per person, one way'}
          {age && ` · ${age}`}
        </AppText>
      </Row>
      <AppText variant="row" tone={isRunning(alert.status) ? standing.tone : 'muted'}>
        {standing.text}
      </AppText>
      {passengers > 1 && <AppText variant="secondary">In all, your budget is {inAll}.</AppText>}
    </Column>
  );
}

export function AlertHeadline({ alert, now }: Props) {
  const options = describeTripOptions(alert);
  return (
    <Column gap="md">
      <Column gap="xs">
        <CappedText variant="sheetTitle" role="heading" mostGrowth={1.3}>
          {routeName(alert)}
        </CappedText>
        <Facts facts={whereAndWhen(alert, now)} variant="row" />
        {options.length > 0 && <Facts facts={options} />}
      </Column>
      <Row wrap>
        <Tag {...statusTag(alert)} />
        <SampleFaresTag />
      </Row>
      <Price alert={alert} now={now} />
    </Column>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline' },
});
