import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app.tsx';
import { createDeviceServices } from './src/platform/device-services.ts';

registerRootComponent(createApp(createDeviceServices()));
