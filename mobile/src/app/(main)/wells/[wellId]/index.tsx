import { WellDetailScreen } from '../../../../features/well-detail/well-detail-screen.tsx';
import { WellLoader } from '../../../../features/wells/well-loader.tsx';

export default function WellDetailRoute() {
  return <WellLoader>{(log) => <WellDetailScreen log={log} />}</WellLoader>;
}
