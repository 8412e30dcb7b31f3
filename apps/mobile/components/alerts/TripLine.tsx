import type { Trip } from '@fpt/core/trips';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import type { TextVariant } from '@/constants/typography';
import { routeTags, tripDates } from '@/lib/alerts/wording';

/** Airports and dates. Short of room, the dates move down whole. */
export function TripLine({ trip, now, variant }: { trip: Trip; now: number; variant: TextVariant }) {
  return (
    <Row wrap style={styles.line}>
      <AppText variant={variant} style={styles.part}>
        {routeTags(trip)} ·&nbsp;
      </AppText>
      <AppText variant={variant} style={styles.part}>
        {tripDates(trip, now)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { gap: 0 }, part: { maxWidth: '100%' } });
