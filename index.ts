import { registerRootComponent } from 'expo';

import { App } from './App';
import { keepWorkingOffline } from './src/services/device/offline/offline';

registerRootComponent(App);
keepWorkingOffline();
