import { countOf, MAX_PASSENGERS } from '@fpt/core/trips';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Flex';

export function TravellersStepper({ count, onChange }: { count: number; onChange: (count: number) => void }) {
  return (
    <Row role="group" aria-label="Travellers">
      <Column fill>
        <AppText variant="cardTitle" aria-live="polite">
          {countOf(count, 'traveller')}
        </AppText>
      </Column>
      <IconButton
        glyph={Minus}
        label="Fewer travellers"
        disabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <IconButton
        glyph={Plus}
        label="More travellers"
        disabled={count >= MAX_PASSENGERS}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}
