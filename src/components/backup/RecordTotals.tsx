import type { RowCounts } from '../../database/backupQueries';
import { useFormatter } from '../../hooks/useFormatter';
import { StatRow } from '../ui/StatRow';

export function RecordTotals({ counts }: { counts: Omit<RowCounts, 'routePoints'> }) {
  const { formatInteger } = useFormatter();
  function createStat(count: number, singular: string) {
    return { label: count === 1 ? singular : `${singular}s`, value: formatInteger(count) };
  }
  return (
    <StatRow
      stats={[
        createStat(counts.birds, 'Bird'),
        createStat(counts.weightLogs, 'Weight'),
        createStat(counts.flights, 'Flight'),
        createStat(counts.healthNotes, 'Health note'),
      ]}
    />
  );
}
