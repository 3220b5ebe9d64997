import { useState } from 'react';
import { View } from 'react-native';

import { useRecordsExport } from '../../hooks/exports/useRecordsExport';
import type { Bird } from '../../models/bird';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

import { ExportRow } from './ExportRow';
import { ImportRows } from './ImportRows';

function BirdRecordsSheet({ bird, onClose }: { bird: Bird; onClose: () => void }) {
  const recordsExport = useRecordsExport(onClose);
  return (
    <Sheet title={`${bird.name}’s records`} onClose={recordsExport.isWriting ? undefined : onClose}>
      <Section title="Export">
        <View>
          <ExportRow recordsExport={recordsExport} request={{ format: 'vetReport', bird }} />
          <ExportRow recordsExport={recordsExport} request={{ format: 'workbook', bird }} />
          <ExportRow recordsExport={recordsExport} request={{ format: 'csv', bird }} />
        </View>
      </Section>
      <Section title="Import">
        <View>
          <ImportRows birdId={bird.id} disabled={recordsExport.isPending} onNavigate={onClose} />
        </View>
      </Section>
    </Sheet>
  );
}

export function BirdRecordsButton({ bird }: { bird: Bird }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="tray-arrow-up" label="Export or import" onPress={() => setIsOpen(true)} />
      {isOpen && <BirdRecordsSheet bird={bird} onClose={() => setIsOpen(false)} />}
    </>
  );
}
