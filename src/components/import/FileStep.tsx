import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../services/import/limits';
import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

import { StepHeading, type StepProps, StepScreen } from './StepScreen';

const EXAMPLE_ROWS = [
  ['Date', 'Bird', 'Weight'],
  ['13 Oct 2025', 'Bracken', '948 g'],
  ['14/10/25', 'Bracken', '2lb 1¼oz'],
];

function ExampleTable() {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label="An example table with columns for date, bird and weight"
      style={styles.table}
    >
      {EXAMPLE_ROWS.map((cells, rowIndex) => (
        <View key={cells.join()} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.dataRow]}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={cell}
              variant={rowIndex === 0 ? 'label' : 'detail'}
              isCompact
              style={columnIndex === 0 ? styles.dateCell : styles.cell}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

export function FileStep({ flow, actions }: StepProps<'file'>) {
  const { formatInteger } = useFormatter();
  return (
    <StepScreen
      flow={flow}
      progressLabel="Reading the file"
      errorTitle="Cannot import this file"
      buttons={<Button label="Choose file" icon="folder-open-outline" onPress={actions.pickFile} />}
    >
      <StepHeading
        stage="File"
        title="Bring your seasons in"
        message="Any spreadsheet with a date and a weight on each row will do."
      />
      <ExampleTable />
      <Card isList>
        <ListRow
          icon="file-table-outline"
          title="CSV or Excel (XLSX)"
          subtitle={`Up to ${MAX_FILE_MEGABYTES} MB and ${formatInteger(MAX_ROW_COUNT)} rows`}
        />
        <ListRow icon="table-column" title="Your own layout" subtitle="Feeds and notes come too" />
        <ListRow icon="shield-check-outline" title="Safe to try" subtitle="Preview first, undo after" />
      </Card>
    </StepScreen>
  );
}

const useStyles = createStyleHook((palette) => ({
  table: { borderRadius: radii.lg, borderWidth: 0.5, borderColor: palette.border, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  headerRow: { backgroundColor: palette.surfaceRaised },
  dataRow: { backgroundColor: palette.surfaceCard, borderTopWidth: 0.5, borderTopColor: palette.border },
  dateCell: { flex: 4 },
  cell: { flex: 3 },
}));
