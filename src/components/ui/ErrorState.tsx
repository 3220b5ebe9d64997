import { getUserMessage } from '../../models/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title = 'Could not load this', error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={getUserMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
