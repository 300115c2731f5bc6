import { isInRange, LIMITS } from '@well/domain/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StackHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { MeterController } from './meter-controller.ts';

type MeterFrameProps = {
  meter: MeterController;
  title?: string;
  footer: ReactNode;
  children: ReactNode;
};

export function MeterFrame({ meter, title = 'Measure level', footer, children }: MeterFrameProps) {
  const formatter = useFormatter();
  const airTempC = useWatch({ control: meter.control, name: 'airTempC' });
  const temperatureText =
    airTempC !== null &&
    isInRange(airTempC, LIMITS.airTempC) &&
    `Air in well ${formatter.formatShortQuantity(airTempC, 'temperature')}`;
  const subtitle = [meter.log?.well.name, temperatureText].filter(Boolean).join(' · ');
  return (
    <Screen
      header={<StackHeader isTask title={title} subtitle={subtitle} onClose={meter.closeMeter} />}
      footer={footer}
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
