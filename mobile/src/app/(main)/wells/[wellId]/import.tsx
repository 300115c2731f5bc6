import { ImportScreen } from '../../../../features/import/import-screen.tsx';
import { WellLoader } from '../../../../features/wells/well-loader.tsx';

export default function WellImportRoute() {
  return <WellLoader>{(log) => <ImportScreen log={log} />}</WellLoader>;
}
