export { LevelMeterScreen as default } from '../../features/level-meter/level-meter-screen.tsx';
