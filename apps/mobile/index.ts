import { registerRootComponent } from 'expo';
import { createDeviceAdapters, getApiUrl } from './src/adapters';
import { createApp } from './src/App';

// A store release adds its `purchases` and `ads` implementations here; see docs/production.md.
registerRootComponent(createApp(createDeviceAdapters(getApiUrl())));
