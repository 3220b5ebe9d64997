import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import {
  assignRole,
  type Column,
  type ColumnRole,
  findMissingRole,
  getColumnName,
  ROLE_LABELS,
} from '../../models/import/columns';
import { BUTTON_HEIGHT, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

import { StepHeading, type StepProps, StepScreen } from './StepScreen';

const ROLES = Object.keys(ROLE_LABELS) as ColumnRole[];
const SHOWN_SAMPLE_COUNT = 3;

function formatSamples({ samples }: Column): string {
  return joinDetails([...new Set(samples.map(String))].slice(0, SHOWN_SAMPLE_COUNT)) || 'Empty';
}

function ColumnRow({ column, onPress }: { column: Column; onPress: () => void }) {
  const name = getColumnName(column);
  const roleLabel = ROLE_LABELS[column.role];
  const isIgnored = column.role === 'ignored';
  return (
    <Touchable aria-label={`${name}: ${roleLabel}`} onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <Badge
            icon={isIgnored ? 'minus' : 'check'}
            label={roleLabel}
            color={isIgnored ? 'textSecondary' : 'accentText'}
          />
        </View>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </View>
      <AppText variant="detail" color="textSecondary" numberOfLines={1}>
        {formatSamples(column)}
      </AppText>
    </Touchable>
  );
}

interface RoleSheetProps {
  column: Column;
  onSelect: (role: ColumnRole) => void;
  onClose: () => void;
}

function RoleSheet({ column, onSelect, onClose }: RoleSheetProps) {
  return (
    <Sheet title={`What is in “${getColumnName(column)}”?`} onClose={onClose}>
      <AppText color="textSecondary" numberOfLines={2}>
        {formatSamples(column)}
      </AppText>
      <ChipRow>
        {ROLES.map((role) => (
          <Chip
            key={role}
            label={ROLE_LABELS[role]}
            isSelected={role === column.role}
            onPress={() => onSelect(role)}
          />
        ))}
      </ChipRow>
      <AppText variant="detail" color="textSecondary">
        Choose “{ROLE_LABELS.birdWeight}” when each bird has a column of its own, and “{ROLE_LABELS.pounds}”
        when the ounces are in the weight column.
      </AppText>
    </Sheet>
  );
}

export function ColumnsStep({ step, flow, actions }: StepProps<'columns'>) {
  const { formatCount } = useFormatter();
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const { fileName, sheet } = step;
  const shownColumns = sheet.columns.filter(({ title, samples }) => title !== '' || samples.length > 0);
  const missingRole = findMissingRole(sheet.columns);

  function setRole(column: Column, role: ColumnRole) {
    flow.replaceStep({ ...step, sheet: { ...sheet, columns: assignRole(sheet.columns, column, role) } });
    setEditedColumn(null);
  }

  return (
    <StepScreen
      flow={flow}
      progressLabel="Checking the rows"
      buttons={
        <Button label="Continue" disabled={missingRole !== null} onPress={() => actions.readRows(sheet)} />
      }
    >
      <StepHeading
        stage="Columns"
        title="Check the columns"
        message={`${formatCount(sheet.dataRows.length, 'row')} in ${sheet.name ?? fileName}. Tap a column to change what it holds.`}
      />
      {missingRole && (
        <Banner
          icon="help-circle-outline"
          title={`Which column holds the ${missingRole}?`}
          message={missingRole === 'date' ? 'Dates must run down the sheet, one in each row.' : undefined}
        >
          {shownColumns
            .filter(({ role, samples }) => role === 'ignored' && samples.length > 0)
            .map((column) => (
              <Chip
                key={column.index}
                isEmphasized
                label={getColumnName(column)}
                accessibilityLabel={`Use ${getColumnName(column)} as the ${missingRole}`}
                onPress={() => setRole(column, missingRole)}
              />
            ))}
        </Banner>
      )}
      <Card isList>
        {shownColumns.map((column) => (
          <ColumnRow key={column.index} column={column} onPress={() => setEditedColumn(column)} />
        ))}
      </Card>
      {editedColumn && (
        <RoleSheet
          column={editedColumn}
          onSelect={(role) => setRole(editedColumn, role)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, gap: 2, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
