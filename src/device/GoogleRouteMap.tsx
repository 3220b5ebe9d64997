import type { ComponentType } from 'react';

import type { RouteMapProps } from './routeMap';

export function getTileRouteMap(): ComponentType<RouteMapProps> | null {
  return null;
}
