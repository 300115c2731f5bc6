import { registerRootComponent } from 'expo';
import { createApp } from '../../mobile/src/create-app.tsx';
import { ControlPanel } from '../control-panel/control-panel.tsx';
import { createDevControls } from '../fakes/dev-controls.ts';
import { createPhoneServices } from './phone-services.ts';

const controls = createDevControls({ sensorSource: 'device' });
const App = createApp(createPhoneServices(controls));

registerRootComponent(() => (
  <App>
    <ControlPanel controls={controls} hasDeviceSensors />
  </App>
));
