import { createFakeControl } from './fakeControl';

export function createFakeConnectivity() {
  const control = createFakeControl('Network', ['online', 'offline']);
  return { control, isOnline: async () => control.mode === 'online' };
}
