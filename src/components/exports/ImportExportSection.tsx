import { ImportRows } from './ImportRows';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

export function ImportExportSection() {
  return (
    <Section title="Import">
      <Card isList>
        <ImportRows />
      </Card>
    </Section>
  );
}
