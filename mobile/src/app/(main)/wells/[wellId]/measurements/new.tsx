import { MeasurementFormScreen } from '../../../../../features/measurements/measurement-form-screen.tsx';
import { WellLoader } from '../../../../../features/wells/well-loader.tsx';

export default function NewMeasurementRoute() {
  return <WellLoader>{(log) => <MeasurementFormScreen well={log.well} />}</WellLoader>;
}
