import { useFormatter } from '../../hooks/useFormatter';
import { findMissingRole } from '../../models/import/columns';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { ENTRY_ICONS } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

import { StepHeading, type StepProps, StepScreen } from './StepScreen';

export function SheetStep({ step: { workbook }, flow, actions }: StepProps<'sheet'>) {
  const { formatCount } = useFormatter();
  const { fileName, sheets, suggestedSheet } = workbook;
  return (
    <StepScreen flow={flow}>
      <StepHeading
        stage="File"
        title="Which sheet?"
        message={`${fileName} has ${sheets.length} sheets. You can import another one afterwards.`}
      />
      <Card isList>
        {[suggestedSheet, ...sheets.filter((sheet) => sheet !== suggestedSheet)].map((sheet) => {
          const hasWeights = findMissingRole(sheet.columns) === null;
          return (
            <ListRow
              key={sheet.name}
              icon={hasWeights ? ENTRY_ICONS.weight : 'table'}
              title={sheet.name ?? fileName}
              subtitle={joinDetails([
                formatCount(sheet.dataRows.length, 'row'),
                hasWeights && 'Weights found',
              ])}
              onPress={() => actions.openSheet(fileName, sheet)}
            />
          );
        })}
      </Card>
    </StepScreen>
  );
}
