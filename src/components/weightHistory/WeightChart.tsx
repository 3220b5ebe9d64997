import { useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { WeightTargets } from '../../models/bird';
import type { WeightPoint } from '../../models/weightHistory';
import { COMPACT_FONT_SCALE, spacing, textVariants } from '../../theme/tokens';
import { type AxisLabel, buildWeightChartGeometry, findNearestPoint } from '../../utils/weightChartGeometry';
import { AppText } from '../ui/AppText';

import { WeightChartDrawing } from './WeightChartDrawing';

const CHART_HEIGHT = 156;
const LABEL_WIDTH = 120;
const LABEL_ALIGNMENTS = {
  start: { offset: 0, textAlign: 'left' },
  middle: { offset: LABEL_WIDTH / 2, textAlign: 'center' },
  end: { offset: LABEL_WIDTH, textAlign: 'right' },
} as const;

interface WeightChartProps {
  /** Oldest first, and not empty. */
  points: readonly WeightPoint[];
  targets: WeightTargets;
  /** Read by a screen reader. */
  label: string;
}

/** Native text rather than SVG text, for the system font and its tabular figures. */
function AxisLabelText({ text, x, y, anchor, fontSize }: AxisLabel & { fontSize: number }) {
  const { offset, textAlign } = LABEL_ALIGNMENTS[anchor];
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isCompact
      style={[styles.axisLabel, { left: x - offset, top: y - fontSize, textAlign }]}
    >
      {text}
    </AppText>
  );
}

/** A line chart. Touching it, or dragging across it, reads out the nearest weight. */
export function WeightChart({ points, targets, label }: WeightChartProps) {
  const formatter = useFormatter();
  const fontSize =
    textVariants.caption.fontSize * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [selectedAt, setSelectedAt] = useState<number | null>(null);
  const chartPageX = useRef(0);

  const geometry = useMemo(
    () => buildWeightChartGeometry({ points, targets, width, height: CHART_HEIGHT, fontSize, formatter }),
    [points, targets, width, fontSize, formatter],
  );
  const selectedPoint = geometry.points.filter(({ loggedAt }) => loggedAt === selectedAt).at(-1);
  const readoutPoint = selectedPoint ?? points.at(-1);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    setSelectedAt(findNearestPoint(geometry.points, nativeEvent.pageX - chartPageX.current).loggedAt);
  }

  function startTouch(event: GestureResponderEvent) {
    // On Android, locationX is unreliable once the finger has moved.
    chartPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectNearestPoint(event);
  }

  return (
    <View style={styles.container}>
      {readoutPoint && (
        <AppText variant="detail" color="textSecondary">
          {selectedPoint && (
            <AppText variant="label" color="accentText">
              {formatter.formatWeight(selectedPoint.weightG)}
              {' · '}
            </AppText>
          )}
          {formatter.formatDayAndTime(readoutPoint.loggedAt)}
        </AppText>
      )}
      {/* The responder never blocks the native scroll view, which terminates it on a vertical drag. */}
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startTouch}
        onResponderMove={selectNearestPoint}
        onResponderTerminate={() => setSelectedAt(null)}
        style={styles.chart}
      >
        {width > 0 && (
          <>
            <WeightChartDrawing geometry={geometry} selectedPoint={selectedPoint} />
            {geometry.labels.map((axisLabel) => (
              <AxisLabelText key={`${axisLabel.x} ${axisLabel.y}`} {...axisLabel} fontSize={fontSize} />
            ))}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: -spacing.sm },
  axisLabel: { position: 'absolute', width: LABEL_WIDTH },
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
});
