import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { getCurrentDistanceM, getElapsedMs } from '../../../models/recording/recording';
import { useRecordingStore } from '../../../stores/recordingStore';
import { formatStopwatch } from '../../../utils/duration';
import { AppText, type AppTextProps } from '../../ui/AppText';
import { QuantityText } from '../../ui/QuantityText';

/** Well under a second, so that the display never skips one. */
const TIMER_INTERVAL_MS = 250;

/** A component of its own, so that each tick renders nothing else. */
export function ElapsedTime(props: AppTextProps) {
  const now = useNow(TIMER_INTERVAL_MS);
  const elapsedMs = useRecordingStore(({ recording }) => (recording ? getElapsedMs(recording, now) : 0));
  return (
    <AppText role="timer" {...props}>
      {formatStopwatch(elapsedMs / 1000)}
    </AppText>
  );
}

export function LiveDistance() {
  const { getDistancePart } = useFormatter();
  const distanceM = useRecordingStore(({ recording }) => (recording ? getCurrentDistanceM(recording) : 0));
  return <QuantityText isCompact parts={[getDistancePart(distanceM)]} />;
}
