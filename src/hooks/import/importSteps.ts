import type { FormatAnswers } from '../../models/import/sheetFormat';
import type { NameGroup } from '../../services/import/groupRowsByName';
import type { Assignment, ImportPlan, ImportResult } from '../../services/import/importWeights';
import type { SheetContents } from '../../services/import/readWeightRows';
import type { WeightSheet, Workbook } from '../../services/import/readWorkbook';

/** What each step of the flow shows and edits. */
interface StepData {
  file: object;
  sheet: { workbook: Workbook };
  columns: { fileName: string; sheet: WeightSheet };
  questions: { sheet: WeightSheet; contents: SheetContents; answers: FormatAnswers };
  birds: { sheetName: string | null; contents: SheetContents; groups: NameGroup[] };
  preview: { contents: SheetContents; assignments: Assignment[]; plan: ImportPlan };
  summary: { contents: SheetContents; result: ImportResult };
}

export type StepKind = keyof StepData;

export type ImportStep<Kind extends StepKind = StepKind> = {
  [Key in Kind]: { kind: Key } & StepData[Key];
}[Kind];
