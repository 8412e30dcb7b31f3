import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { tintOf } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

interface Props<Option extends { id: string | number; name: string }> {
  label: string;
  options: readonly Option[];
  chosenId: Option['id'] | undefined;
  disabled?: boolean;
  /** Above the option's name. */
  pictureOf?: (option: Option) => ReactNode;
  /** Under it. */
  captionOf?: (option: Option) => string;
  onChoose: (option: Option) => void;
}

/** One choice among cards, three to a row. */
export function OptionCards<Option extends { id: string | number; name: string }>(props: Props<Option>) {
  const { label, options, chosenId, disabled, pictureOf, captionOf, onChoose } = props;
  const { accent } = useTheme();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = option.id === chosenId;
        return (
          <TouchableCard
            key={option.id}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChoose(option)}
            style={[styles.card, isChosen && { borderColor: accent, backgroundColor: tintOf(accent) }]}
          >
            {pictureOf?.(option)}
            <AppText variant="cardTitle" tone={isChosen ? 'accent' : 'text'} centered>
              {option.name}
            </AppText>
            {captionOf && (
              <AppText variant="secondary" centered>
                {captionOf(option)}
              </AppText>
            )}
          </TouchableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: {
    flexBasis: '28%',
    flexGrow: 1,
    maxWidth: '33%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: size.chipOutline,
  },
});
