import { useState } from 'react';

import { useRecordsExport } from '../../hooks/exports/useRecordsExport';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

import { EXPORT_ROW_CONTENT, ExportRow } from './ExportRow';
import { ImportRows } from './ImportRows';
import { VetReportSheet } from './VetReportSheet';

export function ImportExportSection() {
  const recordsExport = useRecordsExport();
  const [isVetReportOpen, setIsVetReportOpen] = useState(false);
  return (
    <>
      <Section title="Export">
        <Card isList>
          <ListRow
            {...EXPORT_ROW_CONTENT.vetReport}
            disabled={recordsExport.isPending}
            onPress={() => setIsVetReportOpen(true)}
          />
          <ExportRow recordsExport={recordsExport} request={{ format: 'workbook' }} />
          <ExportRow recordsExport={recordsExport} request={{ format: 'csv' }} />
        </Card>
      </Section>
      <Section title="Import">
        <Card isList>
          <ImportRows disabled={recordsExport.isPending} />
        </Card>
      </Section>
      {isVetReportOpen && <VetReportSheet onClose={() => setIsVetReportOpen(false)} />}
    </>
  );
}
