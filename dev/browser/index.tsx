import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../../mobile/src/create-app.tsx';
import { ControlPanel } from '../control-panel/control-panel.tsx';
import { createDevControls } from '../fakes/dev-controls.ts';
import { createBrowserServices } from './browser-services.ts';
import { WindowApi } from './window-api.ts';

const controls = createDevControls();
const App = createApp(createBrowserServices(controls));

registerRootComponent(() => (
  <App>
    <ControlPanel controls={controls} />
    <WindowApi controls={controls} />
  </App>
));
