import { memo } from 'react';
import { View } from 'react-native';

import { useAppContext } from '../../../hooks/useAppContext';
import {
  EMPTY_OUTLINE,
  extendOutline,
  type OutlinePoint,
  splitSegments,
} from '../../../models/flights/routeOutline';
import { createStyleHook } from '../../../theme/themeContext';
import { radii } from '../../../theme/tokens';

import { SvgRouteMap } from './SvgRouteMap';

interface RouteMapProps {
  /** Any number of points. The map renders again only when this array changes identity. */
  points: readonly OutlinePoint[];
  /** Fills its parent instead of being a card. */
  isLive?: boolean;
}

/** Draws on map tiles where the build has a map key, and in SVG otherwise. Renders nothing without points. */
export const RouteMap = memo(function RouteMap({ points, isLive = false }: RouteMapProps) {
  const styles = useStyles();
  const MapView = useAppContext().TileRouteMap ?? SvgRouteMap;
  if (points.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={isLive ? 'Map of the route so far' : 'Map of the route, with its start and end'}
      style={isLive ? styles.live : styles.card}
    >
      <MapView segments={splitSegments(extendOutline(EMPTY_OUTLINE, points).points)} isLive={isLive} />
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  live: { flex: 1, backgroundColor: palette.surfaceRaised },
  card: {
    width: '100%',
    aspectRatio: 1.5,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: palette.surfaceRaised,
  },
}));
