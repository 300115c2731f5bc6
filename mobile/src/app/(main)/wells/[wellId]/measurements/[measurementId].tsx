import { useLocalSearchParams } from 'expo-router';
import { MeasurementFormScreen } from '../../../../../features/measurements/measurement-form-screen.tsx';
import { RecordGuard } from '../../../../../features/navigation/record-guard.tsx';
import { WellLoader } from '../../../../../features/wells/well-loader.tsx';

export default function EditMeasurementRoute() {
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  return (
    <WellLoader>
      {({ well, measurements }) => (
        <RecordGuard
          record={measurements.find(({ id }) => id === measurementId)}
          title="Measurement not found"
        >
          {(original) => <MeasurementFormScreen well={well} original={original} />}
        </RecordGuard>
      )}
    </WellLoader>
  );
}
