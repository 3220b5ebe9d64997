import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { getTileRouteMap } from '../GoogleRouteMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const START = { lat: 51, lon: -1 };
const END = { lat: 51.01, lon: -1 };

function setKeyPlatform(platform: string): void {
  Object.assign(Constants.expoConfig ?? {}, { extra: { hasMapKey: { [platform]: true } } });
}

function renderMap(segments: (typeof START)[][]): void {
  setKeyPlatform(Platform.OS);
  const TileRouteMap = getTileRouteMap();
  if (TileRouteMap === null) throw new Error('getTileRouteMap returned null despite a key');
  render(createElement(TileRouteMap, { segments, isLive: false }));
}

const listProps = (type: string) =>
  screen.root.findAll((node) => node.type === type).map((node) => node.props);

it('is not offered when only the other platform has a key', () => {
  setKeyPlatform(Platform.OS === 'ios' ? 'android' : 'ios');
  expect(getTileRouteMap()).toBeNull();
});

it('marks the start and the end', () => {
  renderMap([[START, END]]);
  expect(listProps('Marker')).toMatchObject([
    { title: 'Start', coordinate: { latitude: START.lat } },
    { title: 'End', coordinate: { latitude: END.lat } },
  ]);
});

it('draws one line per segment', () => {
  renderMap([[START], [END]]);
  expect(listProps('Polyline')).toHaveLength(2);
});

it('gives a route of one point a region with an area', () => {
  renderMap([[START]]);
  const { latitudeDelta, longitudeDelta } = screen.root.props.initialRegion;
  expect(latitudeDelta * longitudeDelta).toBeGreaterThan(0);
});
