import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlightStats } from '../components/flights/FlightStats';
import { FlightForm } from '../components/flights/form/FlightForm';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ENTRY_ICONS } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { useAutoWeather } from '../hooks/flights/useAutoWeather';
import { useLeaveFlightScreens } from '../hooks/flights/useLeaveFlightScreens';
import { useRecorder, useRecorderCommand } from '../hooks/flights/useRecorder';
import { useAppContext } from '../hooks/useAppContext';
import type { Recording } from '../models/recording/recording';
import { useRecordingState, useRecordingStore } from '../stores/recordingStore';
import { formatDuration } from '../utils/duration';

const TITLE = 'Review Flight';

function ReviewForm({ recording }: { recording: Recording }) {
  const { flight, lastPoint } = recording;
  const navigation = useNavigation();
  const { dialogs } = useAppContext();
  const recorder = useRecorder();
  const runCommand = useRecorderCommand();
  const leaveFlightScreens = useLeaveFlightScreens();
  const weather = useAutoWeather(recording);

  async function confirmDiscard(allowLeave: () => void) {
    const choice = await dialogs.showDialog({
      title: 'Discard this flight?',
      message: `${formatDuration(flight.durationSec)} of recording will be deleted. This cannot be undone.`,
      actions: [{ label: 'Discard', value: 'discard', isDestructive: true }],
    });
    if (choice === null) return;
    runCommand('discard', () => {
      allowLeave();
      leaveFlightScreens();
    });
  }

  return (
    <FlightForm
      {...weather}
      title={TITLE}
      flight={flight}
      hasDistanceField={lastPoint === null}
      save={(reviewedFlight) => recorder.save(reviewedFlight)}
      onSaved={() => leaveFlightScreens(flight.id)}
      renderActions={(allowLeave) => (
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="undo"
            label="Back to recording"
            onPress={() => navigation.dispatch(StackActions.popTo('LogFlight'))}
          />
          <Button variant="destructive" label="Discard" onPress={() => confirmDiscard(allowLeave)} />
        </View>
      )}
    >
      <FlightStats durationSec={flight.durationSec} distanceM={flight.distanceM} />
      {lastPoint === null && (
        <Banner
          icon="map-marker-off-outline"
          title="No route was recorded"
          message="GPS gave no usable position. The time is kept, and you can type the distance."
        />
      )}
    </FlightForm>
  );
}

function NothingToReview() {
  return (
    <Screen title={TITLE}>
      <EmptyState icon={ENTRY_ICONS.flight} title="Nothing to review" message="Stop a flight to review it." />
    </Screen>
  );
}

function StoppedFlight() {
  // Read once: the form must stay mounted after Save or Discard empties the store.
  const [recording] = useState(() => useRecordingStore.getState().recording);
  return recording ? <ReviewForm recording={recording} /> : <NothingToReview />;
}

/** A reminder can open Log Flight above this screen, and the flight can be resumed there. */
export function FlightReviewScreen() {
  return useRecordingState() === 'Recording' ? <NothingToReview /> : <StoppedFlight />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
