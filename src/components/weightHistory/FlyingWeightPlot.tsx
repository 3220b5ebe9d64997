import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { type Band, getBandDeviation } from '../../models/band';
import type { FlyingWeight, WeightBin } from '../../models/flyingWeight';
import { getResponseLabel, RESPONSE_LABELS } from '../../models/weightLog';
import { applyOpacity, TINT_OPACITY } from '../../theme/palettes';
import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText, type AppTextProps } from '../ui/AppText';

interface Bar {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

function getResponseBar({ meanResponse }: WeightBin): Bar | null {
  if (meanResponse === null) return null;
  return {
    label: getResponseLabel(Math.round(meanResponse)),
    fraction: meanResponse / RESPONSE_LABELS.length,
  };
}

function getSuccessBar({ successCount, flightCount }: WeightBin): Bar | null {
  if (flightCount === 0) return null;
  return { label: `${successCount} of ${flightCount}`, fraction: successCount / flightCount };
}

function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="textSecondary" isCompact {...props} />;
}

function BarCell({ bar, isBest }: { bar: Bar | null; isBest: boolean }) {
  const styles = useStyles();
  if (bar === null) return <Caption style={styles.cell}>–</Caption>;
  return (
    <View style={styles.cell}>
      <Caption variant={isBest ? 'captionStrong' : 'caption'} color={isBest ? 'accentText' : 'text'}>
        {bar.label}
      </Caption>
      <View style={styles.track}>
        <View style={[styles.fill, isBest && styles.bestFill, { width: `${100 * bar.fraction}%` }]} />
      </View>
    </View>
  );
}

/** One row per weight, with bars for the mean response and the share of successful flights. */
export function FlyingWeightPlot({
  bins,
  keenestBin,
  mostSuccessfulBin,
  band,
}: FlyingWeight & { band: Band | null }) {
  const styles = useStyles();
  const { formatWeight, weightUnit } = useFormatter();
  const weightStyle = weightUnit === 'lboz' ? styles.wideWeight : styles.weight;
  const isInBand = ({ weightG }: WeightBin) =>
    band !== null && getBandDeviation(weightG, band).status === 'in';
  return (
    <View style={styles.plot}>
      <View aria-hidden style={styles.row}>
        <Caption style={weightStyle}>Weight</Caption>
        <Caption style={styles.cell}>Response</Caption>
        <Caption style={styles.cell}>Kills</Caption>
      </View>
      {bins.map((bin) => {
        const [responseBar, successBar] = [getResponseBar(bin), getSuccessBar(bin)];
        const description = [
          `About ${formatWeight(bin.weightG)}`,
          isInBand(bin) && 'in band',
          responseBar && `response ${responseBar.label}`,
          successBar && `${successBar.label} flights successful`,
        ];
        return (
          <View
            key={bin.weightG}
            accessible
            aria-label={description.filter(Boolean).join(', ')}
            style={[styles.row, isInBand(bin) && styles.inBandRow]}
          >
            <Caption variant="captionStrong" color="text" style={weightStyle}>
              {formatWeight(bin.weightG)}
            </Caption>
            <BarCell bar={responseBar} isBest={bin === keenestBin} />
            <BarCell bar={successBar} isBest={bin === mostSuccessfulBin} />
          </View>
        );
      })}
      <Caption style={styles.legend}>
        Each record counts at the nearest weight shown.{bins.some(isInBand) && ' Shaded rows are in band.'}
      </Caption>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  plot: { marginHorizontal: -spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  inBandRow: { backgroundColor: applyOpacity(palette.bandIn, TINT_OPACITY) },
  weight: { flex: 2 },
  wideWeight: { flex: 3 },
  cell: { flex: 3, gap: 2 },
  track: { height: 6, borderRadius: radii.full, backgroundColor: applyOpacity(palette.textSecondary, 0.2) },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: applyOpacity(palette.textSecondary, 0.7) },
  bestFill: { backgroundColor: palette.accentText },
  legend: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
}));
