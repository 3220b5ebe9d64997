import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { getYear } from 'date-fns/getYear';
import { useState } from 'react';

import type { TimeRange } from '../../../database/journal/pageQueries';
import { useFormatter } from '../../../hooks/useFormatter';
import { Field } from '../../form/Field';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface MonthPickerProps {
  month: number;
  range: TimeRange;
  onChange: (month: number) => void;
}

/** Offers the years within `range`, and the selected year's months within it. */
export function MonthPicker({ month, range, onChange }: MonthPickerProps) {
  const { formatMonthYear, formatShortMonth } = useFormatter();
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const interval = { start: range.oldestTime, end: range.newestTime };
  const years = eachYearOfInterval(interval).map((date) => getYear(date));
  const months = eachMonthOfInterval(interval)
    .filter((date) => getYear(date) === selectedYear)
    .map((date) => date.getTime());

  return (
    <>
      <Field label="Year">
        <ChipRow>
          {years.map((year) => (
            <Chip
              key={year}
              label={String(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label="Month">
        <ChipRow>
          {months.map((option) => (
            <Chip
              key={option}
              label={formatShortMonth(option)}
              accessibilityLabel={formatMonthYear(option)}
              isSelected={option === month}
              onPress={() => onChange(option)}
            />
          ))}
        </ChipRow>
      </Field>
    </>
  );
}
