import { useState } from 'react';
import { View } from 'react-native';

import { ImportRows } from './ImportRows';
import type { Bird } from '../../models/bird';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

export function BirdRecordsButton({ bird }: { bird: Bird }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton icon="tray-arrow-up" label="Export or import" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={`${bird.name}’s records`} onClose={closeSheet}>
          <View>
            <ImportRows birdId={bird.id} onNavigate={closeSheet} />
          </View>
        </Sheet>
      )}
    </>
  );
}
