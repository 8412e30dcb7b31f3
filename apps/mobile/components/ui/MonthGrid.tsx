import { daysOfMonth } from '@fpt/core/dates';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tintOf } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { Touchable } from './Touchable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MOST_WEEKS = 6;

export interface DayLook {
  fill?: 'solid' | 'tinted';
  isDisabled?: boolean;
  /** Under the day's number. */
  content?: ReactNode;
  /** Said after the date. */
  spoken?: string;
}

interface Props {
  /** YYYY-MM */
  month: string;
  firstMonth: string;
  onMonthChange: (month: string) => void;
  lookOf: (day: string) => DayLook;
  onPressDay: (day: string) => void;
  /** In place of the days, such as while they load. */
  standIn?: ReactNode;
}

export function MonthGrid({ month, firstMonth, onMonthChange, lookOf, onPressDay, standIn }: Props) {
  const { accent } = useTheme();
  const first = dayjs(`${month}-01`);
  const turn = (months: number) => () => onMonthChange(first.add(months, 'month').format('YYYY-MM'));
  const fills = { solid: accent, tinted: tintOf(accent) };

  return (
    <Column>
      <Row>
        <IconButton
          glyph={ChevronLeft}
          label="Previous month"
          disabled={month <= firstMonth}
          onPress={turn(-1)}
        />
        <AppText
          variant="section"
          role="heading"
          aria-level={2}
          aria-live="polite"
          centered
          style={styles.title}
        >
          {first.format('MMMM YYYY')}
        </AppText>
        <IconButton glyph={ChevronRight} label="Next month" onPress={turn(1)} />
      </Row>
      <View aria-hidden style={styles.weeks}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="tag" tone="muted" centered numberOfLines={1} style={styles.seventh}>
            {weekday}
          </AppText>
        ))}
      </View>
      {standIn ?? (
        <View style={[styles.weeks, styles.days]}>
          <View style={{ width: `${((first.day() + 6) % 7) * SEVENTH}%` }} />
          {daysOfMonth(month).map((day) => {
            const { fill, isDisabled, content, spoken } = lookOf(day);
            return (
              <Touchable
                key={day}
                aria-label={[dayjs(day).format('dddd D MMMM YYYY'), spoken].filter(Boolean).join(', ')}
                disabled={isDisabled}
                onPress={() => onPressDay(day)}
                style={[styles.seventh, styles.cell, fill && { backgroundColor: fills[fill] }]}
              >
                <AppText variant="row" style={fill === 'solid' && styles.onAccent}>
                  {Number(day.slice(8))}
                </AppText>
                {content}
              </Touchable>
            );
          })}
        </View>
      )}
    </Column>
  );
}

// A shade under a seventh, so that rounding never wraps the last column.
const SEVENTH = 14.28;

const styles = StyleSheet.create({
  title: { flex: 1 },
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  // Always as high as the longest month, so that the arrows stay under the finger.
  days: { minHeight: MOST_WEEKS * (size.dayCell + space.xs), alignContent: 'flex-start', rowGap: space.xs },
  seventh: { width: `${SEVENTH}%` },
  cell: {
    minHeight: size.dayCell,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onAccent: { color: colors.canvas },
});
