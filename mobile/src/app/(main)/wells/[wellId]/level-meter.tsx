import { LevelMeterScreen } from '../../../../features/level-meter/level-meter-screen.tsx';
import { WellLoader } from '../../../../features/wells/well-loader.tsx';

export default function WellLevelMeterRoute() {
  return <WellLoader>{(log) => <LevelMeterScreen log={log} />}</WellLoader>;
}
