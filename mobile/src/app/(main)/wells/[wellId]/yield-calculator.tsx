import { YieldCalculatorScreen } from '../../../../features/yield-calculator/yield-calculator-screen.tsx';
import { WellLoader } from '../../../../features/wells/well-loader.tsx';

export default function WellYieldCalculatorRoute() {
  return <WellLoader>{(log) => <YieldCalculatorScreen log={log} />}</WellLoader>;
}
