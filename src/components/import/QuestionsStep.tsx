import { useFormatter } from '../../hooks/useFormatter';
import type { AmountUnit } from '../../models/import/parseAmount';
import { type DateOrder, parseDate } from '../../models/import/parseDate';
import type { Cell } from '../../models/import/sheet';
import { type FormatAnswers, listOpenQuestions } from '../../models/import/sheetFormat';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';

import { StepHeading, type StepProps, StepScreen } from './StepScreen';

const FEED_UNITS: Option<AmountUnit>[] = [
  { value: 'g', label: 'Grams' },
  { value: 'oz', label: 'Ounces' },
];
const WEIGHT_UNITS: Option<AmountUnit>[] = [
  ...FEED_UNITS,
  { value: 'kg', label: 'Kilos' },
  { value: 'lb', label: 'Pounds' },
];

interface QuestionProps<Value> {
  label: string;
  question: string;
  hint?: string;
  options: readonly Option<Value>[];
  answer: Value | undefined;
  onAnswer: (value: Value) => void;
}

function Question<Value>({ label, question, hint, options, answer, onAnswer }: QuestionProps<Value>) {
  return (
    <Card label={label}>
      <AppText variant="heading">{question}</AppText>
      <SegmentedControl label={label} options={options} value={answer ?? null} onChange={onAnswer} />
      {hint !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Card>
  );
}

export function QuestionsStep({ step, flow, actions }: StepProps<'questions'>) {
  const { formatCount, formatDate } = useFormatter();
  const { sheet, answers } = step;
  const { ambiguousCells } = step.contents;
  const setAnswer = (answer: FormatAnswers) =>
    flow.replaceStep({ ...step, answers: { ...answers, ...answer } });
  const openCount = listOpenQuestions(ambiguousCells, answers).length;

  function createDateOption(cell: Cell, value: DateOrder, orderLabel: string): Option<DateOrder> {
    const date = parseDate(cell, value);
    const dateText = date && formatDate(new Date(date.year, date.month - 1, date.day).getTime());
    return { value, label: dateText ?? orderLabel };
  }

  function listDateOptions(cell: Cell): Option<DateOrder>[] {
    const options = [
      createDateOption(cell, 'dmy', 'Day first'),
      createDateOption(cell, 'mdy', 'Month first'),
    ];
    const mayStartWithYear = parseDate(cell, 'mdy') === null && parseDate(cell, 'ymd') !== null;
    return mayStartWithYear ? [...options, createDateOption(cell, 'ymd', 'Year first')] : options;
  }

  return (
    <StepScreen
      flow={flow}
      progressLabel="Checking the rows"
      buttons={
        <Button
          label={openCount === 0 ? 'Continue' : `${formatCount(openCount, 'question')} left`}
          disabled={openCount > 0}
          onPress={() => actions.readRows(sheet, answers)}
        />
      }
    >
      <StepHeading
        stage="Columns"
        title="What did you mean?"
        message="The file can be read in more than one way. Your answer applies to every row."
      />
      {ambiguousCells.dateOrder !== undefined && (
        <Question
          label="Dates"
          question={`How should ${ambiguousCells.dateOrder} be read?`}
          options={listDateOptions(ambiguousCells.dateOrder)}
          answer={answers.dateOrder}
          onAnswer={(dateOrder) => setAnswer({ dateOrder })}
        />
      )}
      {ambiguousCells.weightUnit !== undefined && (
        <Question
          label="Weights"
          question={`What unit is a weight of ${ambiguousCells.weightUnit} in?`}
          options={WEIGHT_UNITS}
          answer={answers.weightUnit}
          onAnswer={(weightUnit) => setAnswer({ weightUnit })}
        />
      )}
      {ambiguousCells.feedUnit !== undefined && (
        <Question
          label="Feeds"
          question={`What unit is a feed of ${ambiguousCells.feedUnit} in?`}
          hint="If it counts chicks or mice, go back and make the column a note."
          options={FEED_UNITS}
          answer={answers.feedUnit}
          onAnswer={(feedUnit) => setAnswer({ feedUnit })}
        />
      )}
    </StepScreen>
  );
}
