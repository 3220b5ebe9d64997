import { BirdsStep } from '../components/import/BirdsStep';
import { ColumnsStep } from '../components/import/ColumnsStep';
import { FileStep } from '../components/import/FileStep';
import { PreviewStep } from '../components/import/PreviewStep';
import { QuestionsStep } from '../components/import/QuestionsStep';
import { SheetStep } from '../components/import/SheetStep';
import { SummaryStep } from '../components/import/SummaryStep';
import { useImportActions } from '../hooks/import/useImportActions';
import { useImportFlow } from '../hooks/import/useImportFlow';
import type { ScreenProps } from '../navigation/routes';

export function ImportWeightsScreen({ route }: ScreenProps<'ImportWeights'>) {
  const flow = useImportFlow();
  const actions = useImportActions(flow);
  const { step } = flow;

  switch (step.kind) {
    case 'file':
      return <FileStep step={step} flow={flow} actions={actions} />;
    case 'sheet':
      return <SheetStep step={step} flow={flow} actions={actions} />;
    case 'columns':
      return <ColumnsStep step={step} flow={flow} actions={actions} />;
    case 'questions':
      return <QuestionsStep step={step} flow={flow} actions={actions} />;
    case 'birds':
      return <BirdsStep step={step} flow={flow} actions={actions} birdId={route.params?.birdId} />;
    case 'preview':
      return <PreviewStep step={step} flow={flow} actions={actions} />;
    case 'summary':
      return <SummaryStep step={step} flow={flow} actions={actions} />;
  }
}
