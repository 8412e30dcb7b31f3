import { tenPercentUnder } from '@fpt/core/alerts';
import { formatMoney } from '@fpt/core/money';
import type { Trip } from '@fpt/core/trips';
import { Notice } from '@/components/ui/Notice';
import { priceForOne } from '@/lib/trips/guide';

interface Props {
  /** For one person. */
  cheapest: { price: number; approx?: boolean };
  trip: Pick<Trip, 'currency' | 'passengers'>;
  onBudget: (each: number) => void;
}

/** A budget that no fare comes near, with one that might be met. */
export function FarUnderNotice({ cheapest, trip, onBudget }: Props) {
  const likelier = tenPercentUnder(cheapest.price, trip.currency);
  return (
    <Notice
      title="Far under the fares we see"
      text={`The cheapest is ${priceForOne(cheapest, trip)}, so this budget may never be met. You can still keep it.`}
      actions={[{ label: `Use ${formatMoney(likelier, trip.currency)}`, onPress: () => onBudget(likelier) }]}
    />
  );
}
