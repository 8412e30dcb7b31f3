import { airportLabel } from '@fpt/core/itineraries';
import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import { StyleSheet } from 'react-native';
import { PriceStatus } from '@/components/search/PriceStatus';
import { AirportField } from '@/components/trip/AirportField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { SampleFaresTag } from '@/components/ui/Tag';
import type { useDestinations } from '@/hooks/useExplore';
import { changePreferences } from '@/lib/preferences';
import { LazyDestinationDeck } from './LazyDestinationDeck';

function AskForHome({ origin, title, text }: { origin: string | null; title: string; text: string }) {
  return (
    <EmptyState glyph={Compass} title={title} text={text}>
      <AirportField
        label="Home airport"
        glyph={House}
        isSingleAirport
        codes={origin ? [origin] : []}
        onChange={([code = null]) => changePreferences({ home_airport_code: code })}
      />
    </EmptyState>
  );
}

export function Destinations({ origin, query, cards }: ReturnType<typeof useDestinations>) {
  const router = useRouter();
  if (!origin) {
    return (
      <AskForHome
        origin={null}
        title="Where do you fly from?"
        text="Pick your home airport to see the cheapest places to go."
      />
    );
  }
  if (query.data?.offered === false) {
    return (
      <EmptyState
        glyph={Compass}
        title="No destinations to explore"
        text="This server's fare source has no list of destinations. You can still search for a trip, and watch it."
      >
        <Button label="Search flights" onPress={() => router.navigate('/search')} />
      </EmptyState>
    );
  }
  return (
    <Column gap="md" style={styles.page}>
      <Row wrap spread>
        <AppText variant="secondary">From {airportLabel(origin)}</AppText>
        <SampleFaresTag />
      </Row>
      <PriceStatus
        query={query}
        offlineText="Explore needs a connection."
        loading={!cards && <Loading label="Finding destinations" />}
      />
      {cards?.length === 0 && (
        <AskForHome origin={origin} title="No destinations found" text="Try a bigger airport near you." />
      )}
      {cards && cards.length > 0 && (
        // Another list of places starts again at its first card.
        <LazyDestinationDeck
          key={origin + cards.map(({ dest_code }) => dest_code).join()}
          origin={origin}
          cards={cards}
          fetchedAt={query.dataUpdatedAt}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
