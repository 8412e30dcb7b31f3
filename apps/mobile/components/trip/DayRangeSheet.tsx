import { laterDay } from '@fpt/core/dates';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { MonthGrid, type DayLook } from '@/components/ui/MonthGrid';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';

/** A day that is not picked yet is empty. */
export interface DayRange {
  from: string;
  to: string;
}

interface Props {
  title: string;
  range: DayRange;
  startWith: keyof DayRange;
  firstDay: string;
  onChange: (range: DayRange) => void;
  onClose: () => void;
}

const END_NAMES = { from: 'Earliest day', to: 'Latest day' };

export function DayRangeSheet({ title, range, startWith, firstDay, onChange, onClose }: Props) {
  const [end, setEnd] = useState(range.from ? startWith : 'from');
  const [month, setMonth] = useState(laterDay(range[end], firstDay).slice(0, 7));

  function pick(day: string) {
    if (end === 'to') {
      onChange({ from: range.from || day, to: day });
      onClose();
    } else {
      onChange({ from: day, to: laterDay(range.to, day) });
      setEnd('to');
    }
  }

  function lookOf(day: string): DayLook {
    const isDisabled = day < firstDay;
    if (day === range.from || day === range.to) return { isDisabled, fill: 'solid', spoken: 'selected' };
    return day > range.from && day < range.to
      ? { isDisabled, fill: 'tinted', spoken: 'in the range' }
      : { isDisabled };
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Segments label="Day to pick" options={END_NAMES} value={end} onChange={setEnd} />
      <MonthGrid
        month={month}
        firstMonth={firstDay.slice(0, 7)}
        onMonthChange={setMonth}
        lookOf={lookOf}
        onPressDay={pick}
      />
      <Button kind="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
