import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { USER_EDIT_OPTIONS } from '../forms/user-edit-options.ts';
import { ContainerField } from './container-field.tsx';
import { FillTimeField } from './fill-time-field.tsx';
import { StopwatchCard } from './stopwatch-card.tsx';
import { useStopwatch } from './use-stopwatch.ts';
import { EMPTY_YIELD_FORM_VALUES, findFlowM3h } from './yield-form-values.ts';

/** A collapsed container test that fills the flow field of another form. */
export function FlowCalculator({ onCalculated }: { onCalculated: (flowM3h: number) => void }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, setValue } = useForm({
    mode: 'onChange',
    defaultValues: EMPTY_YIELD_FORM_VALUES,
  });
  const stopwatch = useStopwatch((elapsedS) => setValue('fillTimeS', elapsedS, USER_EDIT_OPTIONS));
  const [containerL, fillTimeS] = useWatch({ control, name: ['containerL', 'fillTimeS'] });
  const flowM3h = findFlowM3h({ containerL, fillTimeS });

  const reportFlow = useEffectEvent(onCalculated);
  useEffect(() => {
    if (flowM3h !== undefined) reportFlow(flowM3h);
  }, [flowM3h]);

  if (!isExpanded) {
    return (
      <Button
        variant="secondary"
        icon={Timer}
        label="Time a container"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Column gap="md">
      <ContainerField
        control={control}
        onSelectPreset={(volumeL) => setValue('containerL', volumeL, USER_EDIT_OPTIONS)}
      />
      {stopwatch.startTime && <StopwatchCard startTime={stopwatch.startTime} />}
      <FillTimeField control={control} stopwatch={stopwatch} />
    </Column>
  );
}
