import type { Confidence, LevelKind } from '@well/domain/records';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { WellLog } from '../wells/well-loader.tsx';
import type { MeterController } from './meter-controller.ts';
import { getWellAcoustics } from './meter-form.ts';
import { MeterView } from './meter-view.tsx';
import { useMeterSession } from './use-meter-session.ts';

export type AcousticLevel = { levelM: number; airTempC: number; confidence: Confidence };

type EmbeddedLevelMeterProps = {
  log: WellLog | undefined;
  kind: LevelKind;
  onMeasured: (level: AcousticLevel) => void;
  onClose: () => void;
};

/** The level meter as a full-screen modal, which leaves the calling form mounted beneath it. */
export function EmbeddedLevelMeter({ log, kind, onMeasured, onClose }: EmbeddedLevelMeterProps) {
  const isMotionReduced = useReducedMotion();
  const { form, state, permission, actions } = useMeterSession(log?.well, kind);
  const meter: MeterController = {
    ...actions,
    log,
    control: form.control,
    isEmbedded: true,
    closeMeter: onClose,
    openManualEntry: onClose,
    saveLabel: 'Use this level',
    saveAction: { isPending: false, hasFailed: false },
    saveReading: ({ reading }) => {
      const { airTempC } = getWellAcoustics(form.getValues(), log?.well);
      onMeasured({ levelM: reading.levelM, airTempC, confidence: reading.confidence });
    },
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      <MeterView meter={meter} state={state} permission={permission} />
    </Modal>
  );
}
