import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  /** Above the option's name. */
  pictureOf?: (option: Option) => ReactNode;
  /** Under it. */
  captionOf?: (option: Option) => string;
  onChoose: (option: Option) => void;
}

/** One choice among cards, three to a row while their text allows. */
export function OptionCards<Option extends { id: string | number; name: string }>(props: Props<Option>) {
  const { label, options, chosenId, pictureOf, captionOf, onChoose } = props;
  const { accent } = useTheme();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = option.id === chosenId;
        return (
          <View key={option.id} style={styles.cell}>
            <TouchableCard
              role="radio"
              aria-checked={isChosen}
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
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', gap: 0, margin: -space.xs },
  cell: { minWidth: '33.3%', maxWidth: '100%', padding: space.xs },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: size.chipOutline,
  },
});
