import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MeterController } from '../level-meter/meter-controller.ts';
import { getWellAcoustics } from '../level-meter/meter-form.ts';
import { MeterView } from '../level-meter/meter-view.tsx';
import { useMeterSession } from '../level-meter/use-meter-session.ts';
import type { WellLog } from '../wells/well-loader.tsx';

export type AcousticLevel = { levelM: number; airTempC: number };

type DynamicLevelMeterProps = {
  log: WellLog | undefined;
  onMeasured: (level: AcousticLevel) => void;
  onClose: () => void;
};

/** The level meter as a full-screen modal, which leaves the calculator mounted beneath it. */
export function DynamicLevelMeter({ log, onMeasured, onClose }: DynamicLevelMeterProps) {
  const isMotionReduced = useReducedMotion();
  const { form, state, permission, actions } = useMeterSession(log?.well, 'dynamic_level');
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
      onMeasured({ levelM: reading.levelM, airTempC });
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
