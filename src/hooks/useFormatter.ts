import { createContext, useContext } from 'react';

import type { Formatter } from '../utils/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** The formatter changes with the units, the day and the time zone. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) throw new Error('useFormatter was called outside FormatterContext');
  return formatter;
}
