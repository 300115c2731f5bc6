import { useLocalSearchParams } from 'expo-router';
import { RecordGuard } from '../../../../../features/navigation/record-guard.tsx';
import { PumpingTestResultScreen } from '../../../../../features/pumping-test-result/pumping-test-result-screen.tsx';
import { RunningTestScreen } from '../../../../../features/pumping-test/running-test-screen.tsx';
import { WellLoader } from '../../../../../features/wells/well-loader.tsx';

export default function PumpingTestRoute() {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return (
    <WellLoader>
      {(log) => (
        <RecordGuard
          record={log.pumpingTests.find(({ id }) => id === testId)}
          title="Pumping test not found"
        >
          {(test) =>
            test.isFinished ? (
              <PumpingTestResultScreen log={log} test={test} />
            ) : (
              <RunningTestScreen key={test.id} well={log.well} storedTest={test} />
            )
          }
        </RecordGuard>
      )}
    </WellLoader>
  );
}
