import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/device/adapters/createDeviceServices';
import { definePushCollectionTask } from './src/device/adapters/pushCollectionTask';

// The splash screen would otherwise hide before the fonts, the session and the cache are read.
void preventAutoHideAsync();

const services = createDeviceServices();

// The operating system can start this task without mounting React, so it is defined at module scope.
definePushCollectionTask(services);
registerRootComponent(() => createElement(App, { services }));
