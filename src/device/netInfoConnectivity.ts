import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

export const netInfoConnectivity: Connectivity = {
  async isOnline() {
    // Without this, first use on iOS starts an HTTP probe to a Google host every 60 s.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return (await NetInfo.fetch()).isConnected === true;
  },
};
