import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { expoAdapters } from '@/device/expo';

registerRootComponent(function Root() {
  return <App adapters={expoAdapters} />;
});
