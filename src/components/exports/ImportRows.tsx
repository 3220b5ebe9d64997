import { useNavigation } from '@react-navigation/native';

import { ENTRY_ICONS } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface ImportRowsProps {
  /** Preselects a bird. */
  birdId?: string;
  /** Called before an import screen opens. */
  onNavigate?: () => void;
  disabled?: boolean;
}

export function ImportRows({ birdId, onNavigate, disabled }: ImportRowsProps) {
  const navigation = useNavigation();

  function openScreen(screenName: 'ImportWeights' | 'ImportGpx') {
    onNavigate?.();
    navigation.navigate(screenName, { birdId });
  }

  return (
    <>
      <ListRow
        icon="table-arrow-left"
        title="Import weights"
        subtitle="From a CSV or Excel file"
        disabled={disabled}
        onPress={() => openScreen('ImportWeights')}
      />
      <ListRow
        icon={ENTRY_ICONS.flight}
        title="Import a GPX track"
        subtitle="From telemetry or a watch"
        disabled={disabled}
        onPress={() => openScreen('ImportGpx')}
      />
    </>
  );
}
