import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { RouteMapProps } from '../../../device/routeMap';
import { useFormatter } from '../../../hooks/useFormatter';
import { getRouteViewport, getScaleBar } from '../../../models/flights/routeViewport';
import { type Coordinate, getOffset } from '../../../models/geometry';
import { createStyleHook, usePalette } from '../../../theme/themeContext';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** Leaves room for the markers and the scale bar. */
const PADDING = { horizontal: 28, top: 24, bottom: 44 };
const MAX_SCALE_BAR_WIDTH = 110;
const MARKER_RADIUS = 7;

/** The grid's cells are as wide as the scale bar, and its lines meet the bar's ends. */
function buildGridPath({ width, height }: Size, cellSize: number): string {
  const commands: string[] = [];
  for (let x = width - spacing.md; x > 0; x -= cellSize) commands.push(`M${x} 0V${height}`);
  for (let y = height - spacing.ms; y > 0; y -= cellSize) commands.push(`M0 ${y}H${width}`);
  return commands.join('');
}

function RouteDrawing({ segments, isLive, size }: RouteMapProps & { size: Size }) {
  const styles = useStyles();
  const palette = usePalette();
  const { distanceUnit } = useFormatter();
  const points = segments.flat();
  const viewport = getRouteViewport(points);
  const [firstPoint, lastPoint] = [points[0], points[points.length - 1]];
  const innerWidth = size.width - 2 * PADDING.horizontal;
  const innerHeight = size.height - PADDING.top - PADDING.bottom;
  if (!viewport || !firstPoint || !lastPoint || innerWidth <= 0 || innerHeight <= 0) return null;

  const metresPerPixel = Math.max(viewport.widthM / innerWidth, viewport.heightM / innerHeight);
  const scaleBar = getScaleBar(MAX_SCALE_BAR_WIDTH * metresPerPixel, distanceUnit);
  const scaleBarWidth = scaleBar.lengthM / metresPerPixel;

  const projectPoint = (point: Coordinate) => {
    const { eastM, northM } = getOffset(viewport.center, point);
    return {
      x: size.width / 2 + eastM / metresPerPixel,
      y: PADDING.top + innerHeight / 2 - northM / metresPerPixel,
    };
  };
  const buildSegmentPath = (segment: readonly Coordinate[]) =>
    segment
      .map(projectPoint)
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('');
  const [start, end] = [projectPoint(firstPoint), projectPoint(lastPoint)];
  const markerOutline = { stroke: palette.text, strokeWidth: 2 };

  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Path d={buildGridPath(size, scaleBarWidth)} stroke={palette.border} strokeWidth={0.75} />
        <Path
          testID="route-line"
          d={segments.map(buildSegmentPath).join('')}
          fill="none"
          stroke={palette.accentText}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {isLive && <Circle cx={end.x} cy={end.y} r={18} fill={palette.accent} opacity={0.25} />}
        <Circle cx={start.x} cy={start.y} r={MARKER_RADIUS} fill={palette.success} {...markerOutline} />
        {isLive ? (
          <Circle cx={end.x} cy={end.y} r={MARKER_RADIUS} fill={palette.accent} {...markerOutline} />
        ) : (
          <Rect
            x={end.x - MARKER_RADIUS}
            y={end.y - MARKER_RADIUS}
            width={2 * MARKER_RADIUS}
            height={2 * MARKER_RADIUS}
            rx={3}
            fill={palette.error}
            {...markerOutline}
          />
        )}
      </Svg>
      <View style={styles.scale}>
        <AppText variant="caption" color="textSecondary" isCompact>
          {scaleBar.label}
        </AppText>
        <View style={[styles.scaleBar, { width: scaleBarWidth }]} />
      </View>
    </>
  );
}

/** Draws a route to scale, north up, without map tiles. */
export function SvgRouteMap(props: RouteMapProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="svg-route-map"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && <RouteDrawing {...props} size={size} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  scale: { position: 'absolute', right: spacing.md, bottom: spacing.ms, alignItems: 'center' },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.textSecondary },
}));
