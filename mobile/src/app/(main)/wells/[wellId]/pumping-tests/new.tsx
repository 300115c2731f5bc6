import { Redirect } from 'expo-router';
import { SetupScreen } from '../../../../../features/pumping-test/setup-screen.tsx';
import { WellLoader } from '../../../../../features/wells/well-loader.tsx';

/** Redirects to the well's unfinished test, including the one that SetupScreen inserts. */
export default function NewPumpingTestRoute() {
  return (
    <WellLoader>
      {(log) => {
        const runningTest = log.pumpingTests.find(({ isFinished }) => !isFinished);
        if (!runningTest) return <SetupScreen log={log} />;
        return <Redirect href={`/wells/${log.well.id}/pumping-tests/${runningTest.id}`} />;
      }}
    </WellLoader>
  );
}
