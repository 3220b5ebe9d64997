import { getUserMessage } from '../../models/errors';
import { Banner } from '../ui/Banner';

export function SaveErrorBanner({ error }: { error: Error | null }) {
  return error && <Banner tone="error" title="Not saved" message={getUserMessage(error)} />;
}
