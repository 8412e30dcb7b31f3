import { FREE_SEARCH_WAIT_MS } from '@fpt/core/accounts';
import { countOf } from '@fpt/core/trips';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCountdown } from '@/hooks/useCountdown';
import { useTheme } from '@/hooks/useTheme';
import { paywallHref } from '@/lib/links';

const EXPLANATION = `Free searches wait ${FREE_SEARCH_WAIT_MS / 1000} seconds. We are already fetching your fares.`;

/** Only shows the wait. The server enforces it. */
export function SearchQueue() {
  const router = useRouter();
  const { accent } = useTheme();
  const leftMs = useCountdown(FREE_SEARCH_WAIT_MS);
  const percent = Math.round(100 * (1 - leftMs / FREE_SEARCH_WAIT_MS));
  const title = leftMs > 0 ? `Results in ${countOf(Math.ceil(leftMs / 1000), 'second')}` : 'Almost there';
  useAnnouncement(EXPLANATION);
  return (
    <Card>
      <AppText variant="section">{title}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label="Search queue"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={title}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
      </View>
      <AppText variant="secondary" role="status" aria-live="polite">
        {EXPLANATION}
      </AppText>
      <Button
        kind="secondary"
        label="Skip the wait with Premium"
        onPress={() => router.push(paywallHref('search'))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: space.xs, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.thumb },
  bar: { flex: 1 },
});
