import Constants from 'expo-constants';
import { type ComponentType, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { getRouteViewport, type RouteViewport } from '../models/flights/routeViewport';
import { applyOffset, type Coordinate } from '../models/geometry';
import { usePalette } from '../theme/themeContext';

import type { RouteMapProps } from './routeMap';

/** Leaves room for the pins. */
const VIEWPORT_MARGIN_FACTOR = 1.5;
/** After a pan or a zoom, a live map leaves the camera alone for this long. */
const GESTURE_HOLD_MS = 15_000;

function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertToRegion({ center, widthM, heightM }: RouteViewport): Region {
  const span = applyOffset({ lat: center.lat, lon: 0 }, { eastM: widthM, northM: heightM });
  return {
    ...convertToLatLng(center),
    latitudeDelta: (span.lat - center.lat) * VIEWPORT_MARGIN_FACTOR,
    longitudeDelta: Math.abs(span.lon) * VIEWPORT_MARGIN_FACTOR,
  };
}

function GoogleRouteMap({ segments, isLive }: RouteMapProps) {
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const lastGestureAt = useRef(0);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const viewport = getRouteViewport(segments.flat());
    if (isReady && viewport && Date.now() - lastGestureAt.current > GESTURE_HOLD_MS) {
      map.current?.animateToRegion(convertToRegion(viewport));
    }
  }, [isReady, segments]);

  const points = segments.flat();
  const viewport = getRouteViewport(points);
  const [firstPoint, lastPoint] = [points[0], points[points.length - 1]];
  if (!viewport || !firstPoint || !lastPoint) return null;

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, { pointerEvents: isLive ? 'auto' : 'none' }]}
      userInterfaceStyle={palette.isDark ? 'dark' : 'light'}
      initialRegion={convertToRegion(viewport)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChange={(_region, { isGesture }) => {
        if (isGesture) lastGestureAt.current = Date.now();
      }}
    >
      {segments.map((segment, index) => (
        <Polyline
          key={index}
          coordinates={segment.map(convertToLatLng)}
          strokeColor={palette.accentText}
          strokeWidth={4}
        />
      ))}
      <Marker title="Start" coordinate={convertToLatLng(firstPoint)} pinColor={palette.success} />
      <Marker
        title={isLive ? 'You' : 'End'}
        coordinate={convertToLatLng(lastPoint)}
        pinColor={isLive ? palette.accent : palette.error}
      />
    </MapView>
  );
}

/** Returns null in a build without a key: MapView would crash natively on Android, and iOS lacks the provider. */
export function getTileRouteMap(): ComponentType<RouteMapProps> | null {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true ? GoogleRouteMap : null;
}
