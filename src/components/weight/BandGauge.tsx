import { type DimensionValue, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { type Band, getBandDeviation } from '../../models/band';
import { applyOpacity, BAND_COLOR_NAMES } from '../../theme/palettes';
import { createStyleHook, usePalette } from '../../theme/themeContext';
import { radii } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const BAND_START_PERCENT = 30;
const BAND_WIDTH_PERCENT = 40;
const MARKER_SIZE = 16;

/** A weight far outside the band stops at the end of the track. */
function getMarkerPosition(weightG: number, { minG, maxG }: Band): DimensionValue {
  const percent = BAND_START_PERCENT + (BAND_WIDTH_PERCENT * (weightG - minG)) / (maxG - minG);
  return `${Math.min(98, Math.max(2, percent))}%`;
}

export function BandGauge({ weightG, band }: { weightG: number | null; band: Band }) {
  const styles = useStyles();
  const palette = usePalette();
  const { formatWeightTick, formatBand } = useFormatter();
  return (
    <View accessible role="img" aria-label={`Target ${formatBand(band)}`}>
      <View style={styles.trackRow}>
        <View style={styles.track}>
          <View style={styles.band} />
        </View>
        {weightG !== null && (
          <View
            style={[
              styles.marker,
              {
                left: getMarkerPosition(weightG, band),
                backgroundColor: palette[BAND_COLOR_NAMES[getBandDeviation(weightG, band).status]],
              },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        {[band.minG, band.maxG].map((boundG) => (
          <AppText
            key={boundG}
            variant="caption"
            color="textSecondary"
            isCentered
            isCompact
            style={styles.label}
          >
            {formatWeightTick(boundG)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  trackRow: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: radii.full, backgroundColor: palette.surfaceRaised },
  band: {
    height: 6,
    left: `${BAND_START_PERCENT}%`,
    width: `${BAND_WIDTH_PERCENT}%`,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(palette.bandIn, 0.6),
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.surfaceCard,
  },
  labels: { flexDirection: 'row', justifyContent: 'center' },
  // Two labels, each as wide as the band, are centred on its bounds.
  label: { width: `${BAND_WIDTH_PERCENT}%` },
}));
