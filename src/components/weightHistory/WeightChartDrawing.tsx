import { memo } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { BAND_COLOR_NAMES, type Palette, TINT_OPACITY } from '../../theme/palettes';
import { usePalette } from '../../theme/themeContext';
import type { ChartPoint, WeightChartGeometry } from '../../utils/weightChartGeometry';

const MARKER_RADIUS = 3;
const LARGE_MARKER_RADIUS = 5;

interface WeightChartDrawingProps {
  geometry: WeightChartGeometry;
  selectedPoint: ChartPoint | undefined;
}

function getMarkerColor({ status }: ChartPoint, palette: Palette): string {
  return palette[status === null ? 'accentText' : BAND_COLOR_NAMES[status]];
}

/** Memoized, so that a drag redraws only the cursor. */
const Series = memo(function Series({ geometry }: { geometry: WeightChartGeometry }) {
  const palette = usePalette();
  const { plot, bandRect, gridLines, linePath, points, markers } = geometry;
  return (
    <G>
      {bandRect && <Rect {...bandRect} fill={palette.bandIn} fillOpacity={TINT_OPACITY} />}
      {gridLines.map(({ y, isTarget }) => (
        <Line
          key={y}
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={isTarget ? palette.bandIn : palette.border}
          strokeOpacity={isTarget ? 0.5 : 1}
          strokeDasharray="3 4"
        />
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={palette.text}
        strokeWidth={markers.length === points.length ? 1.5 : 1}
        strokeLinejoin="round"
      />
      {markers.map((marker, index) => (
        <Circle
          key={index}
          cx={marker.x}
          cy={marker.y}
          r={index === markers.length - 1 ? LARGE_MARKER_RADIUS : MARKER_RADIUS}
          fill={getMarkerColor(marker, palette)}
        />
      ))}
    </G>
  );
});

export function WeightChartDrawing({ geometry, selectedPoint }: WeightChartDrawingProps) {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%">
      <Series geometry={geometry} />
      {selectedPoint && (
        <G transform={`translate(${selectedPoint.x} 0)`}>
          <Line y1={0} y2={geometry.plot.bottom} stroke={palette.accentText} />
          <Circle
            cy={selectedPoint.y}
            r={LARGE_MARKER_RADIUS + 1}
            fill={getMarkerColor(selectedPoint, palette)}
            stroke={palette.surfaceCard}
            strokeWidth={2}
          />
        </G>
      )}
    </Svg>
  );
}
