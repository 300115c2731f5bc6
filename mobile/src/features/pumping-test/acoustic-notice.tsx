import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OpenSettingsButton } from '../common/open-settings-button.tsx';
import { PROBLEM_TEXTS } from '../level-meter/failure-text.ts';
import type { TestSession } from './use-test-session.ts';

const READING_PROBLEM_TEXTS = {
  ...PROBLEM_TEXTS,
  level_unsteady: {
    cause: 'Level moving too fast',
    advice: 'This is common just after the pump starts or stops. Later readings should work.',
  },
  implausible: {
    cause: 'Unexpected level',
    advice:
      'The last reading does not fit the earlier ones, so it is saved as excluded. Check the pump, and the level with a tape.',
  },
};

/** Explains why sound gave no usable reading. */
export function AcousticNotice({ session }: { session: TestSession }) {
  if (session.missingPermission) {
    return (
      <Notice
        tone="watch"
        title="No access to the microphone"
        message="The test asks for tape readings until you allow it."
      >
        {session.missingPermission === 'blocked' ? (
          <OpenSettingsButton variant="text" />
        ) : (
          <Button variant="text" label="Allow microphone" onPress={session.requestPermission} />
        )}
      </Notice>
    );
  }
  if (!session.problem) return null;
  const { cause, advice } = READING_PROBLEM_TEXTS[session.problem];
  return (
    <Notice tone="watch" title={cause} message={advice}>
      <Button
        variant="text"
        label="Switch to the tape"
        onPress={() => session.selectMethod('manual')}
      />
    </Notice>
  );
}
