import { daysOfMonth, laterDay } from '@fpt/core/dates';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { MonthGrid, type DayLook } from '@/components/ui/MonthGrid';
import { Segments } from '@/components/ui/Segments';

/** A day that is not picked yet is empty. */
interface DayRange {
  from: string;
  to: string;
}

interface Props {
  range: DayRange;
  /** The days that may be picked. */
  allowed: DayRange;
  onChange: (range: DayRange) => void;
  onDone: () => void;
}

const END_NAMES = { from: 'Earliest day', to: 'Latest day' };

/** The content of a sheet in which one tap picks the earliest day and the next the latest. */
export function DayRangePicker({ range, allowed, onChange, onDone }: Props) {
  const [end, setEnd] = useState<keyof DayRange>('from');
  const [month, setMonth] = useState(laterDay(range.from, allowed.from).slice(0, 7));
  const isAllowed = (day: string) => day >= allowed.from && day <= allowed.to;
  const wholeMonth = daysOfMonth(month).filter(isAllowed);

  function finish(picked: DayRange) {
    onChange(picked);
    onDone();
  }

  function pick(day: string) {
    if (end === 'to') return finish({ from: range.from || day, to: day });
    onChange({ from: day, to: laterDay(range.to, day) });
    setEnd('to');
  }

  function lookOf(day: string): DayLook {
    const isDisabled = !isAllowed(day);
    if (day === range.from || day === range.to) return { isDisabled, fill: 'solid', spoken: 'selected' };
    return day > range.from && day < range.to
      ? { isDisabled, fill: 'tinted', spoken: 'in the range' }
      : { isDisabled };
  }

  return (
    <>
      <Segments label="Day to pick" options={END_NAMES} value={end} onChange={setEnd} />
      <MonthGrid
        month={month}
        firstMonth={allowed.from.slice(0, 7)}
        lastMonth={allowed.to.slice(0, 7)}
        onMonthChange={setMonth}
        lookOf={lookOf}
        onPressDay={pick}
      />
      <Row wrap>
        <Button
          kind="secondary"
          label={`All of ${dayjs(month).format('MMMM')}`}
          disabled={wholeMonth.length === 0}
          onPress={() => finish({ from: wholeMonth[0]!, to: wholeMonth.at(-1)! })}
          style={styles.action}
        />
        <Button kind="secondary" label="Done" onPress={onDone} style={styles.action} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
