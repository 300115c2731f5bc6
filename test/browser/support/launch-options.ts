import { findChromium } from './find-chromium.ts';

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
  ],
};
