import type { PumpingTest } from '@well/domain/records';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { NumberValue } from '../forms/form-values.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { USER_EDIT_OPTIONS } from '../forms/user-edit-options.ts';
import { FlowCalculator } from '../yield-calculator/flow-calculator.tsx';
import { FLOW_FIELD_PROPS } from './field-props.ts';
import { correctTest } from './log-entries.ts';

type FlowSheetProps = { test: PumpingTest; onDismiss: () => void };

export function FlowSheet({ test, onDismiss }: FlowSheetProps) {
  const database = useDatabase();
  const { control, handleSubmit, setValue } = useForm<{ flowM3h: NumberValue }>({
    defaultValues: { flowM3h: test.flowM3h },
  });
  const saveAction = useAsyncAction(async (flowM3h: number) => {
    await correctTest(database, test, () => ({ flowM3h, isFlowEstimated: false }));
    onDismiss();
  });
  const submitForm = handleSubmit(({ flowM3h }) => {
    if (flowM3h === null) throw new TypeError('flowM3h is required');
    saveAction.startAction(flowM3h);
  });
  return (
    <Sheet title="Check the flow" onDismiss={onDismiss}>
      <FormNumberField
        control={control}
        {...FLOW_FIELD_PROPS}
        hint={
          test.isFinished
            ? 'The result and the yield in the log change with it.'
            : 'It applies to the whole test, so keep the flow steady.'
        }
      />
      <FlowCalculator onCalculated={(flowM3h) => setValue('flowM3h', flowM3h, USER_EDIT_OPTIONS)} />
      <SaveFooter label="Use this flow" action={saveAction} onPress={() => void submitForm()} />
    </Sheet>
  );
}
