import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { deviceDependencies } from './src/services/deviceDependencies';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies: deviceDependencies }));
