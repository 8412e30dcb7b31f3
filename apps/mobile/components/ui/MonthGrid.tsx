import { dayNumber, daysOfMonth } from '@fpt/core/dates';
import { lastDayFor, WEEKDAY_NAMES, weekdayOf } from '@fpt/core/trips';
import dayjs from 'dayjs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tintOf } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { MonthList } from './MonthList';
import { Touchable } from './Touchable';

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
  /** By default the last that a departure may be in. */
  lastMonth?: string;
  onMonthChange: (month: string) => void;
  lookOf: (day: string) => DayLook;
  onPressDay: (day: string) => void;
  /** In place of the days, such as while they load. */
  standIn?: ReactNode;
  /** No higher than its weeks, for a page with something under the grid. */
  isSnug?: boolean;
}

function Days({ month, lookOf, onPressDay, isSnug }: Props) {
  const { accent } = useTheme();
  const fills = { solid: accent, tinted: tintOf(accent) };
  const blankCells = weekdayOf(dayNumber(`${month}-01`)) - 1;
  return (
    <View style={[styles.weeks, styles.days, !isSnug && styles.steady]}>
      <View style={{ width: `${blankCells * SEVENTH}%` }} />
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
  );
}

/** A month's days. Its title opens the list of months. */
export function MonthGrid(props: Props) {
  const { month, firstMonth, onMonthChange, standIn } = props;
  const lastMonth = props.lastMonth ?? lastDayFor('departure', `${firstMonth}-01`).slice(0, 7);
  const [isListing, setIsListing] = useState(false);
  const title = dayjs(month).format('MMMM YYYY');

  function show(wanted: string) {
    onMonthChange(wanted);
    setIsListing(false);
  }
  const turn = (months: number) => () => show(dayjs(month).add(months, 'month').format('YYYY-MM'));

  return (
    <Column>
      <Row>
        <IconButton
          glyph={ChevronLeft}
          label="Previous month"
          disabled={month <= firstMonth}
          onPress={turn(-1)}
        />
        <Touchable
          aria-label={`${title}, choose a month`}
          aria-expanded={isListing}
          onPress={() => setIsListing(!isListing)}
          style={styles.title}
        >
          <AppText
            variant="section"
            role="heading"
            aria-level={2}
            aria-live="polite"
            centered
            style={styles.titleText}
          >
            {title}
          </AppText>
          <Icon glyph={isListing ? ChevronUp : ChevronDown} small />
        </Touchable>
        <IconButton glyph={ChevronRight} label="Next month" disabled={month >= lastMonth} onPress={turn(1)} />
      </Row>
      {isListing ? (
        <MonthList month={month} firstMonth={firstMonth} lastMonth={lastMonth} onPick={show} />
      ) : (
        <>
          <View aria-hidden style={styles.weeks}>
            {WEEKDAY_NAMES.map((weekday) => (
              <AppText
                key={weekday}
                variant="tag"
                tone="muted"
                centered
                numberOfLines={1}
                style={styles.seventh}
              >
                {weekday.slice(0, 2)}
              </AppText>
            ))}
          </View>
          {standIn ?? <Days {...props} />}
        </>
      )}
    </Column>
  );
}

// A shade under a seventh, so that rounding never wraps the last column.
const SEVENTH = 14.28;

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  titleText: { flexShrink: 1 },
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  days: { alignContent: 'flex-start', rowGap: space.xs },
  // As high as the longest month, so that a sheet's arrows stay under the finger.
  steady: { minHeight: MOST_WEEKS * (size.dayCell + space.xs) },
  seventh: { width: `${SEVENTH}%` },
  cell: {
    minHeight: size.dayCell,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onAccent: { color: colors.canvas },
});
