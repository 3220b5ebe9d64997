import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { defineLocationTask } from './src/device/expoLocation';
import { deviceDependencies } from './src/services/deviceDependencies';
import { createLocationTaskListener } from './src/services/flights/sharedRecorder';

defineLocationTask(createLocationTaskListener(deviceDependencies));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies: deviceDependencies }));
