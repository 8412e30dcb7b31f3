import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Flex';

interface Props {
  label: string;
  /** The count in words. */
  text: string;
  fewerLabel: string;
  moreLabel: string;
  count: number;
  min: number;
  max: number;
  onChange: (count: number) => void;
}

export function Stepper({ label, text, fewerLabel, moreLabel, count, min, max, onChange }: Props) {
  return (
    <Row role="group" aria-label={label}>
      <Column fill>
        <AppText variant="cardTitle" aria-live="polite">
          {text}
        </AppText>
      </Column>
      <IconButton
        glyph={Minus}
        label={fewerLabel}
        disabled={count <= min}
        onPress={() => onChange(count - 1)}
      />
      <IconButton
        glyph={Plus}
        label={moreLabel}
        disabled={count >= max}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}
