import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeighInBeforeFlight } from '../../../hooks/flights/useFlights';
import type { LocationAccess } from '../../../hooks/flights/useLocationAccess';
import { useRecorder } from '../../../hooks/flights/useRecorder';
import { useAppContext } from '../../../hooks/useAppContext';
import type { Bird } from '../../../models/bird';
import { spacing } from '../../../theme/tokens';
import { BirdAvatar } from '../../birds/BirdAvatar';
import { BirdPicker } from '../../birds/BirdPicker';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ENTRY_ICONS } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { FlyingWeightRow } from '../FlyingWeightRow';

import { getLocationProblem, LocationProblemBanner } from './LocationProblemBanner';

function CurrentWeightRow({ bird }: { bird: Bird }) {
  const navigation = useNavigation();
  const { data: weightLog } = useWeighInBeforeFlight(bird.id, 'now');
  if (weightLog) return <FlyingWeightRow bird={bird} weightLog={weightLog} />;
  return (
    <ListRow
      icon={ENTRY_ICONS.weight}
      title="Weigh first"
      subtitle="Not weighed in 12 hours"
      onPress={() => navigation.navigate('LogWeight', { birdId: bird.id })}
    />
  );
}

interface FlightSetupProps {
  birds: Bird[];
  defaultBird: Bird;
  access: LocationAccess;
}

/** Log Flight before Start. */
export function FlightSetup({ birds, defaultBird, access }: FlightSetupProps) {
  const navigation = useNavigation();
  const { location, system } = useAppContext();
  const recorder = useRecorder();
  const [birdId, setBirdId] = useState(defaultBird.id);
  const bird = birds.find(({ id }) => id === birdId) ?? defaultBird;
  const problem = getLocationProblem(access);
  const canRecord = problem === null || problem === 'approximate';

  const start = useMutation({
    async mutationFn() {
      const permission = access === 'undetermined' ? await location.requestPermission() : access;
      if (permission !== 'precise' && permission !== 'approximate') return;
      await recorder.start(bird.id);
      system.playHaptic('impact');
    },
  });

  const footer = (
    <>
      <Button
        variant={canRecord ? 'text' : 'primary'}
        icon="pencil-outline"
        label="Enter by hand"
        onPress={() => navigation.navigate('ManualFlight', { birdId: bird.id })}
      />
      {canRecord && (
        <Button icon="play" label="Start" disabled={start.isPending} onPress={() => start.mutate()} />
      )}
    </>
  );

  return (
    <Screen title="Log Flight" footer={footer}>
      <BirdPicker birds={birds} birdId={bird.id} onChange={setBirdId} />
      {problem && <LocationProblemBanner problem={problem} />}
      <View style={styles.identity}>
        <BirdAvatar photoUri={bird.photoUri} size={problem ? 72 : 112} />
        <AppText variant="title" isCentered isCompact style={styles.name}>
          {bird.name}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {bird.species}
        </AppText>
      </View>
      <Card isList>
        <CurrentWeightRow bird={bird} />
        {problem === null && (
          <ListRow
            icon={ENTRY_ICONS.flight}
            title="Records where you walk"
            subtitle="Even with the phone locked"
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.ms },
});
