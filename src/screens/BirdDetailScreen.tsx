import { useState } from 'react';

import { ArchivedBanner } from '../components/birds/ArchivedBanner';
import { BirdProfile } from '../components/birds/BirdProfile';
import { BirdRecordsButton } from '../components/exports/BirdRecordsButton';
import { BirdFlightsTab } from '../components/flights/BirdFlightsTab';
import { MedicalCardTab } from '../components/health/MedicalCardTab';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { ENTRY_ICONS } from '../components/ui/Icon';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { createOptions, SegmentedControl } from '../components/ui/SegmentedControl';
import { BirdWeightTab } from '../components/weightHistory/BirdWeightTab';
import { useBird } from '../hooks/birds/useBirds';
import type { ScreenProps } from '../navigation/routes';

const TAB_NAMES = ['Weight', 'Flights', 'Medical card'] as const;

export function BirdDetailScreen({ navigation, route }: ScreenProps<'BirdDetail'>) {
  const { birdId } = route.params;
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('Weight');

  const shortcuts = (
    <ButtonRow>
      <Button
        isCompact
        variant="secondary"
        icon={ENTRY_ICONS.flight}
        label="Flight"
        accessibilityLabel="Log flight"
        onPress={() => navigation.navigate('LogFlight', { birdId })}
      />
      <Button
        isCompact
        icon={ENTRY_ICONS.weight}
        label="Weight"
        accessibilityLabel="Log weight"
        onPress={() => navigation.navigate('LogWeight', { birdId })}
      />
      <Button
        isCompact
        variant="secondary"
        icon={ENTRY_ICONS.health}
        label="Health"
        accessibilityLabel="Add health note"
        onPress={() => navigation.navigate('HealthNote', { birdId })}
      />
    </ButtonRow>
  );

  return (
    <QueryView query={useBird(birdId)} screenTitle="">
      {(bird) => (
        <Screen
          title=""
          headerActions={
            <>
              <BirdRecordsButton bird={bird} />
              <Button
                variant="text"
                label="Edit"
                onPress={() => navigation.navigate('BirdForm', { birdId })}
              />
            </>
          }
          footer={bird.archivedAt === null ? shortcuts : <ArchivedBanner bird={bird} />}
        >
          <BirdProfile bird={bird} />
          <SegmentedControl
            label="Records"
            options={createOptions(TAB_NAMES)}
            value={tabName}
            onChange={setTabName}
          />
          {tabName === 'Weight' && <BirdWeightTab bird={bird} />}
          {tabName === 'Flights' && <BirdFlightsTab bird={bird} />}
          {tabName === 'Medical card' && <MedicalCardTab bird={bird} />}
        </Screen>
      )}
    </QueryView>
  );
}
