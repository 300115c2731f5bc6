import { useLocalSearchParams } from 'expo-router';
import { ServiceEventFormScreen } from '../../../../../features/service-events/service-event-form-screen.tsx';
import { RecordGuard } from '../../../../../features/navigation/record-guard.tsx';
import { WellLoader } from '../../../../../features/wells/well-loader.tsx';

export default function EditServiceEventRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <WellLoader>
      {({ well, serviceEvents }) => (
        <RecordGuard
          record={serviceEvents.find(({ id }) => id === eventId)}
          title="Entry not found"
        >
          {(original) => <ServiceEventFormScreen well={well} original={original} />}
        </RecordGuard>
      )}
    </WellLoader>
  );
}
