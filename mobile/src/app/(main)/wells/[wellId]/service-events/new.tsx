import { ServiceEventFormScreen } from '../../../../../features/service-events/service-event-form-screen.tsx';
import { WellLoader } from '../../../../../features/wells/well-loader.tsx';

export default function NewServiceEventRoute() {
  return <WellLoader>{(log) => <ServiceEventFormScreen well={log.well} />}</WellLoader>;
}
