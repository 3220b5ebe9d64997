import { type ReactNode, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAppContext } from '../hooks/useAppContext';
import { FormatterContext } from '../hooks/useFormatter';
import { useToday } from '../hooks/useNow';
import { useSettingsStore } from '../stores/settingsStore';
import { createFormatter } from '../utils/formatter';

export function FormatterProvider({ children }: { children: ReactNode }) {
  const { system } = useAppContext();
  const today = useToday();
  const units = useSettingsStore(
    useShallow(({ weightUnit, showGramTenths, distanceUnit }) => ({
      weightUnit,
      showGramTenths,
      distanceUnit,
    })),
  );
  const formatter = useMemo(() => createFormatter(system.getLocale(), units, today), [system, units, today]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
