import type { FormatAnswers } from '../../models/import/sheetFormat';
import { groupRowsByName } from '../../services/import/groupRowsByName';
import { type Assignment, importWeights, planImport, undoImport } from '../../services/import/importWeights';
import { readWeightRows, type SheetContents } from '../../services/import/readWeightRows';
import { readWorkbook, type WeightSheet } from '../../services/import/readWorkbook';
import { showToast } from '../../utils/toast';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

import type { ImportStep } from './importSteps';
import type { ImportFlow } from './useImportFlow';

/** The transitions between the steps of `flow`. */
export function useImportActions(flow: ImportFlow) {
  const context = useAppContext();
  const { formatCount } = useFormatter();
  const { runJob, pushStep } = flow;

  function openSheet(fileName: string, sheet: WeightSheet) {
    flow.setBirdChoices(new Map());
    pushStep({ kind: 'columns', fileName, sheet });
  }

  function pickFile() {
    runJob(async (onProgress) => {
      const file = await context.files.pickFile();
      if (file === null) return;
      const workbook = await readWorkbook(file, onProgress);
      if (workbook.sheets.length > 1) pushStep({ kind: 'sheet', workbook });
      else openSheet(workbook.fileName, workbook.suggestedSheet);
    });
  }

  async function openPreview(contents: SheetContents, assignments: Assignment[]) {
    pushStep({
      kind: 'preview',
      contents,
      assignments,
      plan: await planImport(context.database, assignments),
    });
  }

  function readRows(sheet: WeightSheet, answers: FormatAnswers = {}) {
    runJob(async (onProgress) => {
      const contents = await readWeightRows(sheet, answers, onProgress);
      if (contents.requiredOptions.length > 0) pushStep({ kind: 'questions', sheet, contents, answers });
      else if (contents.rows.length === 0) await openPreview(contents, []);
      else
        pushStep({ kind: 'birds', sheetName: sheet.name, contents, groups: groupRowsByName(contents.rows) });
    });
  }

  function commitImport({ contents, assignments }: ImportStep<'preview'>) {
    runJob(async (onProgress) => {
      const result = await importWeights(context, assignments, onProgress);
      context.system.playHaptic('success');
      pushStep({ kind: 'summary', contents, result });
    });
  }

  async function confirmUndo({ result }: ImportStep<'summary'>) {
    const weightsText = formatCount(result.newRows.length, 'weight');
    const birdsText = result.newBirds.length > 0 ? ` and ${formatCount(result.newBirds.length, 'bird')}` : '';
    const choice = await context.dialogs.showDialog({
      title: `Remove ${weightsText}${birdsText}?`,
      message: 'Only what this import added is removed.',
      actions: [{ label: 'Remove', value: 'remove', isDestructive: true }],
    });
    if (choice === null) return;
    runJob(async () => {
      await undoImport(context, result);
      showToast('success', 'Import undone');
      flow.popStep();
    });
  }

  return {
    pickFile,
    openSheet,
    readRows,
    previewImport: (contents: SheetContents, assignments: Assignment[]) =>
      runJob(() => openPreview(contents, assignments)),
    commitImport,
    confirmUndo,
  };
}

export type ImportActions = ReturnType<typeof useImportActions>;
