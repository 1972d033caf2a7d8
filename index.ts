import { registerRootComponent } from 'expo';

import { App } from './App';
import { keepWorkingOffline } from './src/services/offline/offline';

registerRootComponent(App);
keepWorkingOffline();
