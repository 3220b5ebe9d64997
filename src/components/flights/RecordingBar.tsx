import { useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '../../navigation/routes';
import { useRecordingState } from '../../stores/recordingStore';
import { createStyleHook } from '../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

import { ElapsedTime } from './recording/LiveFigures';

/** Leads back to the flight in progress from any other screen. */
export function RecordingBar({ routeName }: { routeName: keyof RootStackParamList }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const state = useRecordingState();
  if (state === null || routeName === 'LogFlight' || routeName === 'FlightReview') return null;

  const isRecording = state === 'Recording';
  const label = isRecording ? 'Recording' : 'Flight paused';
  const color = isRecording ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={`${label}. Return to the flight`}
      onPress={() => navigation.navigate('LogFlight')}
      style={[styles.bar, isRecording && styles.recording]}
    >
      <Icon name={isRecording ? 'record-circle-outline' : 'pause-circle-outline'} color={color} />
      <AppText variant="bodyStrong" color={color} isCompact style={styles.label}>
        {label}
      </AppText>
      <ElapsedTime variant="bodyStrong" color={color} isCompact />
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.lg,
    backgroundColor: palette.surfaceRaised,
  },
  recording: { backgroundColor: palette.accent },
  label: { flex: 1 },
}));
