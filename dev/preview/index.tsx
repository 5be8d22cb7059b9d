import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { browserAdapters } from './browserAdapters';
import './preview.css';

registerRootComponent(function PreviewRoot() {
  return <App adapters={browserAdapters} />;
});
