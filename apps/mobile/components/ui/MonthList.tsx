import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Column, Row } from './Flex';

/** Each month is YYYY-MM. */
interface Props {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onPick: (month: string) => void;
}

export function MonthList({ month, firstMonth, lastMonth, onPick }: Props) {
  const first = dayjs(firstMonth);
  const months = Array.from({ length: dayjs(lastMonth).diff(first, 'month') + 1 }, (_, index) =>
    first.add(index, 'month'),
  );
  const years = [...new Set(months.map((start) => start.year()))];
  return (
    <Column gap="md">
      {years.map((year) => (
        <Column key={year}>
          <AppText variant="label">{year}</AppText>
          <Row wrap>
            {months
              .filter((start) => start.year() === year)
              .map((start) => (
                <Chip
                  key={start.month()}
                  label={start.format('MMM')}
                  aria-label={start.format('MMMM YYYY')}
                  tone={start.format('YYYY-MM') === month ? 'accent' : undefined}
                  onPress={() => onPick(start.format('YYYY-MM'))}
                  style={styles.month}
                />
              ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ month: { minWidth: '22.5%' } });
