import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { netInfoConnectivity } from '../netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, false],
])('reads isConnected %s as %s', async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected } as NetInfoState);
  expect(await netInfoConnectivity.isOnline()).toBe(expected);
});

it('turns the reachability probe off before reading the state', async () => {
  jest.clearAllMocks();
  jest.mocked(NetInfo.fetch).mockImplementation(async () => {
    const isProbeOff = jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.() === false;
    return { isConnected: isProbeOff } as NetInfoState;
  });
  expect(await netInfoConnectivity.isOnline()).toBe(true);
});
