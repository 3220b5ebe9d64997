import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground';

const MINUTE_MS = 60_000;

function usePolledValue(getValue: () => number, intervalMs: number): number {
  const [value, setValue] = useState(getValue);
  useOnForeground(() => setValue(getValue()));
  useEffect(() => {
    const timer = setInterval(() => setValue(getValue()), intervalMs);
    return () => clearInterval(timer);
  }, [getValue, intervalMs]);
  return value;
}

const getNow = () => Date.now();
const getStartOfToday = () => startOfDay(Date.now()).getTime();

/** Returns the current time, up to `intervalMs` old. */
export function useNow(intervalMs = MINUTE_MS): number {
  return usePolledValue(getNow, intervalMs);
}

/** Returns local midnight, which changes with the day and with the time zone. */
export function useToday(): number {
  return usePolledValue(getStartOfToday, MINUTE_MS);
}
