import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';

import { FakeDialogHost } from './fakes/fakeDialogs';
import { DevMenu } from './menu/DevMenu';

// Each setup is loaded on demand: some native adapters crash on import in a browser.
const DevApp = lazy(async () => {
  const { dependencies, controls } =
    Platform.OS === 'web' ? await import('./browser/browserSetup') : await import('./phoneSetup');
  return {
    default: () => (
      <App dependencies={dependencies}>
        <DevMenu controls={controls} />
        <FakeDialogHost />
      </App>
    ),
  };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
