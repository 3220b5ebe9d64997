import { useMemo, useState } from 'react';

import type { ImportStep } from '../../hooks/import/importSteps';
import { useFormatter } from '../../hooks/useFormatter';
import { findOutliers } from '../../models/import/findOutliers';
import type { Formatter } from '../../utils/formatter';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

import { ErrorPreview, PagedList, SkippedPreview, WeightPreview } from './PreviewRows';
import { StepHeading, type StepProps, StepScreen } from './StepScreen';

const UNUSUAL_LABEL = 'Unusual';

/** Returns the lists that are not empty. */
function listCategories({ plan, contents, assignments }: ImportStep<'preview'>) {
  const { newRows, duplicateRows } = plan;
  const { rowErrors, skippedRows } = contents;
  const outliers = new Set(assignments.flatMap(({ rows }) => findOutliers(rows)));
  const unusualRows = newRows.filter(({ row }) => outliers.has(row));
  return [
    {
      label: 'New',
      count: newRows.length,
      list: <PagedList key="new" items={newRows} renderItem={(item) => <WeightPreview {...item} />} />,
    },
    {
      label: UNUSUAL_LABEL,
      count: unusualRows.length,
      hint: 'Far from the bird’s other weights, so check for a slip or another unit. They are imported as shown.',
      list: (
        <PagedList key="unusual" items={unusualRows} renderItem={(item) => <WeightPreview {...item} />} />
      ),
    },
    {
      label: 'Problems',
      count: rowErrors.length,
      hint: 'Correct these lines in the file and import it again. Nothing is added twice.',
      list: <PagedList key="errors" items={rowErrors} renderItem={(item) => <ErrorPreview {...item} />} />,
    },
    {
      label: 'Already logged',
      count: duplicateRows.length,
      hint: 'Your log has these weights, so they are not added again.',
      list: (
        <PagedList
          key="duplicates"
          items={duplicateRows}
          renderItem={(item) => <WeightPreview {...item} />}
        />
      ),
    },
    {
      label: 'No weight',
      count: skippedRows.length,
      hint: 'These rows are skipped, because they have no weight.',
      list: (
        <PagedList key="skipped" items={skippedRows} renderItem={(item) => <SkippedPreview {...item} />} />
      ),
    },
  ].filter(({ count }) => count > 0);
}

function describePlan({ plan: { newRows, duplicateRows } }: ImportStep<'preview'>, formatter: Formatter) {
  if (newRows.length === 0) {
    return duplicateRows.length > 0
      ? { title: 'Nothing new to import', message: 'The weights in this file are already in your log.' }
      : {
          title: 'Nothing to import',
          message: 'Go back to check the columns and birds, or choose another file.',
        };
  }
  const firstDay = formatter.formatDate(
    newRows.reduce((min, { row }) => Math.min(min, row.loggedAt), Infinity),
  );
  const lastDay = formatter.formatDate(
    newRows.reduce((max, { row }) => Math.max(max, row.loggedAt), -Infinity),
  );
  return {
    title: `${formatter.formatCount(newRows.length, 'weight')} to import`,
    message: firstDay === lastDay ? `On ${firstDay}.` : `From ${firstDay} to ${lastDay}.`,
  };
}

export function PreviewStep({ step, flow, actions }: StepProps<'preview'>) {
  const formatter = useFormatter();
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  // Progress renders this step many times, and both of these scan every row.
  const categories = useMemo(() => listCategories(step), [step]);
  const description = useMemo(() => describePlan(step, formatter), [step, formatter]);
  const category = categories.find(({ label }) => label === selectedLabel) ?? categories[0];
  const unusualCount = categories.find(({ label }) => label === UNUSUAL_LABEL)?.count ?? 0;
  const newRowCount = step.plan.newRows.length;
  const errorCount = step.contents.rowErrors.length;
  const [warning, secondWarning] = [
    errorCount > 0 &&
      `${formatter.formatCount(errorCount, 'row has a problem', 'rows have problems')} and will be left out`,
    unusualCount > 0 && `${formatter.formatCount(unusualCount, 'weight looks', 'weights look')} unusual`,
  ].filter((text) => text !== false);

  return (
    <StepScreen
      flow={flow}
      progressLabel="Importing"
      errorTitle="Nothing was imported"
      buttons={
        newRowCount > 0 ? (
          <Button
            label={`Import ${formatter.formatCount(newRowCount, 'weight')}`}
            onPress={() => actions.commitImport(step)}
          />
        ) : (
          <Button label="Choose another file" onPress={() => flow.restartAt('file')} />
        )
      }
    >
      <StepHeading stage="Preview" {...description} />
      {warning && newRowCount > 0 && (
        <Banner tone={errorCount > 0 ? 'error' : 'notice'} title={warning} message={secondWarning} />
      )}
      <ChipRow>
        {categories.map(({ label, count }) => (
          <Chip
            key={label}
            label={`${label} · ${formatter.formatInteger(count)}`}
            isSelected={label === category?.label}
            onPress={() => setSelectedLabel(label)}
          />
        ))}
      </ChipRow>
      {category?.hint !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {category.hint}
        </AppText>
      )}
      {category?.list}
    </StepScreen>
  );
}
