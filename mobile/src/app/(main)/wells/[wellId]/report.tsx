import { ReportScreen } from '../../../../features/reports/report-screen.tsx';
import { WellLoader } from '../../../../features/wells/well-loader.tsx';

export default function ReportRoute() {
  return <WellLoader>{(log) => <ReportScreen log={log} />}</WellLoader>;
}
