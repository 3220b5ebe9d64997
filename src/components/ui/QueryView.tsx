import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface QueryViewProps<Data> {
  query: { data: Data | null | undefined; error: unknown; refetch: () => unknown };
  /** Wraps the loading, error and missing states in a Screen, for children that render their own. */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the query has data. Null data is a deleted record. */
export function QueryView<Data>({ query, screenTitle, children }: QueryViewProps<Data>) {
  const { data, error } = query;
  if (!error && data !== undefined && data !== null) return children(data);

  function renderState() {
    if (error) return <ErrorState error={error} onRetry={query.refetch} />;
    if (data === undefined) return <LoadingState />;
    return (
      <EmptyState icon="delete-outline" title="Deleted" message="This record is no longer in your log." />
    );
  }
  return screenTitle === undefined ? renderState() : <Screen title={screenTitle}>{renderState()}</Screen>;
}
