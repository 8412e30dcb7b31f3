import { formatDay, formatDuration } from '@fpt/core/dates';
import {
  airportLabel,
  describeStops,
  directionsOf,
  flightLabel,
  type Direction,
  type Itinerary,
  type Layover,
  type TimelineFlight,
  type TimelinePoint,
} from '@fpt/core/itineraries';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { space } from '@/constants/spacing';
import { TimelineStep, type Rail } from './TimelineStep';

function AirportStep({ point, above, below }: { point: TimelinePoint; above?: Rail; below?: Rail }) {
  return (
    <TimelineStep above={above} below={below} hasDot>
      <Row wrap style={styles.airport}>
        <AppText variant="cardPrice">
          {point.clock}
          {point.dayMark !== '' && <AppText variant="rowPrice" tone="warning">{` ${point.dayMark}`}</AppText>}
        </AppText>
        <View style={styles.place}>
          <AppText variant="row">{airportLabel(point.code)}</AppText>
          {point.dayMark !== '' && <AppText variant="secondary">{formatDay(point.day)}</AppText>}
        </View>
      </Row>
    </TimelineStep>
  );
}

function FlightStep({ flight }: { flight: TimelineFlight }) {
  return (
    <TimelineStep above="air" below="air">
      <AppText variant="secondary" tone="text">
        {flightLabel(flight)}
      </AppText>
      {flight.operator && <AppText variant="secondary">{`Operated by ${flight.operator}`}</AppText>}
      <AppText variant="secondary">
        {`${formatDuration(flight.minutes)} · ${flight.vehicle ?? flight.aircraft ?? 'aircraft not stated'}`}
      </AppText>
      {flight.stops > 0 && (
        <AppText variant="secondary" tone="warning">{`${describeStops(flight.stops)} on the way`}</AppText>
      )}
    </TimelineStep>
  );
}

function LayoverStep({ layover: { minutes, arrival, departure } }: { layover: Layover }) {
  return (
    <TimelineStep above="ground" below="ground">
      <AppText variant="secondary" tone="warning">
        {`${formatDuration(minutes)} layover${arrival.code === departure.code ? '' : ', change of airport'}`}
      </AppText>
    </TimelineStep>
  );
}

function DirectionCard({ direction }: { direction: Direction }) {
  const { name, departure, minutes, stops, flights } = direction;
  return (
    <Section title={name}>
      <Card>
        <Row wrap spread>
          <AppText variant="cardTitle">{formatDay(departure.day)}</AppText>
          <AppText variant="secondary">{`${formatDuration(minutes)} · ${describeStops(stops)}`}</AppText>
        </Row>
        <View>
          {flights.map((flight, index) => (
            <Fragment key={index}>
              <AirportStep point={flight.departure} above={index > 0 ? 'ground' : undefined} below="air" />
              <FlightStep flight={flight} />
              <AirportStep point={flight.arrival} above="air" below={flight.layover ? 'ground' : undefined} />
              {flight.layover && <LayoverStep layover={flight.layover} />}
            </Fragment>
          ))}
        </View>
      </Card>
    </Section>
  );
}

export const Timeline = memo(function Timeline({ itinerary }: { itinerary: Itinerary }) {
  return directionsOf(itinerary).map((direction) => (
    <DirectionCard key={direction.name} direction={direction} />
  ));
});

const styles = StyleSheet.create({
  airport: { rowGap: 0, columnGap: space.md },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
