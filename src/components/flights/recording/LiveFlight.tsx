import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBird } from '../../../hooks/birds/useBirds';
import { useRecorderCommand } from '../../../hooks/flights/useRecorder';
import { useRecordingState } from '../../../stores/recordingStore';
import { createStyleHook } from '../../../theme/themeContext';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Icon } from '../../ui/Icon';
import { ScreenHeader } from '../../ui/ScreenHeader';

import { ElapsedTime, LiveDistance } from './LiveFigures';
import { LiveMap } from './LiveMap';
import { RecordingProblem, SignalBadge } from './RecordingStatus';

/** Below this, a time of an hour or more does not fit beside the distance at full size. */
const MIN_WIDE_SCREEN_WIDTH = 360;

/** Log Flight between Start and Stop. */
export function LiveFlight({ birdId }: { birdId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_WIDE_SCREEN_WIDTH;
  const { data: bird } = useBird(birdId);
  const isPaused = useRecordingState() === 'Paused';
  const runCommand = useRecorderCommand();
  const stateColor = isPaused ? 'textSecondary' : 'accentText';

  return (
    <View style={styles.screen}>
      <ScreenHeader title={bird?.name ?? ''} headerActions={<SignalBadge />} />
      <RecordingProblem />
      <LiveMap />
      <View style={[styles.panel, { paddingBottom: spacing.md + bottom }]}>
        <View style={styles.state}>
          <Icon name={isPaused ? 'pause' : 'record'} size={16} color={stateColor} />
          <AppText aria-live="polite" variant="overline" color={stateColor} isCompact>
            {isPaused ? 'Paused' : 'Recording'}
          </AppText>
        </View>
        <View style={styles.figures}>
          <View>
            <ElapsedTime
              variant="display"
              color={isPaused ? 'textSecondary' : 'text'}
              style={isNarrow && styles.narrowTime}
            />
            <AppText variant="detail" color="textSecondary" isCompact>
              Elapsed
            </AppText>
          </View>
          <View style={styles.distance}>
            <LiveDistance />
            <AppText variant="detail" color="textSecondary" isCompact>
              Distance
            </AppText>
          </View>
        </View>
        <ButtonRow>
          <Button
            variant={isPaused ? 'primary' : 'secondary'}
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={() => runCommand(isPaused ? 'resume' : 'pause')}
          />
          <Button
            variant={isPaused ? 'secondary' : 'primary'}
            icon="stop"
            label="Stop"
            onPress={() => runCommand('pause', () => navigation.navigate('FlightReview'))}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1 },
  panel: { padding: spacing.md, backgroundColor: palette.surfaceCard },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    marginBottom: spacing.lg,
  },
  narrowTime: { fontSize: 46, lineHeight: 58 },
  distance: { gap: 5 },
}));
