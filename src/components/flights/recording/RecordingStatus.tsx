import { ScrollView, StyleSheet, View } from 'react-native';

import { useLocationAccess } from '../../../hooks/flights/useLocationAccess';
import { getUserMessage } from '../../../models/errors';
import { getSignalStatus } from '../../../models/recording/signal';
import { useRecordingStore } from '../../../stores/recordingStore';
import { spacing } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';

import { getLocationProblem, LocationProblemBanner } from './LocationProblemBanner';

const SIGNAL_BADGES = {
  searching: { icon: 'crosshairs-question', label: 'Finding GPS', color: 'textSecondary' },
  good: { icon: 'crosshairs-gps', label: 'GPS good', color: 'success' },
  weak: { icon: 'crosshairs', label: 'GPS weak', color: 'accentText' },
  lost: { icon: 'crosshairs-off', label: 'No GPS', color: 'error' },
} as const;

function useSignalStatus() {
  return useRecordingStore(({ recording }) => recording && getSignalStatus(recording));
}

export function SignalBadge() {
  const status = useSignalStatus();
  if (status === null) return null;
  return (
    <View style={styles.badge}>
      <Badge {...SIGNAL_BADGES[status]} />
    </View>
  );
}

/** Shows the most serious problem with the recording, if there is one. */
export function RecordingProblem() {
  const commitError = useRecordingStore((state) => state.commitError);
  const locationProblem = getLocationProblem(useLocationAccess().data);
  const isSignalLost = useSignalStatus() === 'lost';
  if (!commitError && !locationProblem && !isSignalLost) return null;

  function renderBanner() {
    if (commitError) {
      return (
        <Banner tone="error" title="The route is not being saved" message={getUserMessage(commitError)} />
      );
    }
    if (locationProblem) return <LocationProblemBanner problem={locationProblem} />;
    return (
      <Banner
        icon="crosshairs-off"
        title="No GPS signal"
        message="The timer keeps running. The route carries on when the signal returns."
      />
    );
  }
  return (
    <ScrollView style={styles.problem} contentContainerStyle={styles.problemContent}>
      {renderBanner()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  badge: { paddingLeft: spacing.sm, paddingRight: spacing.ms },
  problem: { flexGrow: 0 },
  problemContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.ms },
});
