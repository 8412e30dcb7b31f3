import { AppText } from '@/components/ui/AppText';
import { Card, Section } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { formatDay, formatDuration } from '@fpt/core/dates';
import { describeStops, markedClock, type Direction, type TimelinePoint } from '@fpt/core/itineraries';

const stop = (point: TimelinePoint) => (
  <Row gap="md">
    <AppText variant="cardPrice">{markedClock(point)}</AppText>
    <Column fill>
      <AppText variant="row">
        {point.name} ({point.code})
      </AppText>
    </Column>
  </Row>
);

export function Timeline({
  direction: { name, departure, minutes, stops, flights },
}: {
  direction: Direction;
}) {
  return (
    <Section
      title={`${name} · ${formatDay(departure.day)} · ${formatDuration(minutes)} · ${describeStops(stops)}`}
    >
      <Card>
        {flights.map((flight, index) => (
          <Column key={index}>
            {stop(flight.departure)}
            <AppText variant="secondary">
              {[
                `${flight.airline} ${flight.number}`,
                flight.operator && `operated by ${flight.operator}`,
                formatDuration(flight.minutes),
                flight.aircraft,
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
            {stop(flight.arrival)}
            {flight.layover && (
              <AppText variant="secondary" tone="warning">
                {formatDuration(flight.layover.minutes)} layover
              </AppText>
            )}
          </Column>
        ))}
      </Card>
    </Section>
  );
}
