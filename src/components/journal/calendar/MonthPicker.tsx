import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { getYear } from 'date-fns/getYear';
import { useState } from 'react';

import type { TimeRange } from '../../../database/journal/pageQueries';
import { useFormatter } from '../../../hooks/useFormatter';

import { OptionGrid } from './OptionGrid';

interface MonthPickerProps {
  month: number;
  range: TimeRange;
  onChange: (month: number) => void;
}

/** Offers the years within `range`, and the selected year's months within it. */
export function MonthPicker({ month, range, onChange }: MonthPickerProps) {
  const { formatShortMonth } = useFormatter();
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const interval = { start: range.oldestTime, end: range.newestTime };
  const years = eachYearOfInterval(interval).map((date) => getYear(date));
  const months = eachMonthOfInterval(interval)
    .filter((date) => getYear(date) === selectedYear)
    .map((date) => date.getTime());

  return (
    <>
      <OptionGrid
        label="Year"
        options={years.map((value) => ({ value, label: String(value) }))}
        value={selectedYear}
        onChange={setSelectedYear}
      />
      <OptionGrid
        label="Month"
        options={months.map((value) => ({ value, label: formatShortMonth(value) }))}
        value={month}
        onChange={onChange}
      />
    </>
  );
}
