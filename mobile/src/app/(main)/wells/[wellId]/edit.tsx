import { WellFormScreen } from '../../../../features/well-form/well-form-screen.tsx';
import { WellLoader } from '../../../../features/wells/well-loader.tsx';

export default function EditWellRoute() {
  return <WellLoader>{(log) => <WellFormScreen well={log.well} />}</WellLoader>;
}
