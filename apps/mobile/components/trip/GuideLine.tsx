import type { Trip } from '@fpt/core/trips';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useNow } from '@/hooks/useNow';
import { describeGuide, type GuideState } from '@/lib/trips/guide';

const WITHOUT_GUIDE = {
  loading: 'Checking what this trip costs…',
  failed: 'Prices unavailable. You can still save.',
};

/** What the trip costs, under the budget's slider. */
export function GuideLine({ state, trip }: { state: GuideState; trip: Trip }) {
  const now = useNow();
  if (state.status === 'idle') return null;
  const isPriced = state.status === 'ready' && state.guide.cheapest !== null;
  return (
    <Column style={styles.line}>
      <AppText
        variant="secondary"
        tone={isPriced ? 'text' : 'muted'}
        role="status"
        aria-live="polite"
        centered
      >
        {state.status === 'ready' ? describeGuide(state.guide, trip, now) : WITHOUT_GUIDE[state.status]}
      </AppText>
      {state.status === 'failed' && <Button kind="quiet" label="Try again" onPress={state.retry} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: size.hairline,
    borderColor: colors.outline,
  },
});
