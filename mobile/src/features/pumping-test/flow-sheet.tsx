import { useForm } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { NumberValue } from '../forms/form-values.ts';
import { USER_EDIT_OPTIONS } from '../forms/user-edit-options.ts';
import { FlowCalculator } from '../yield-calculator/flow-calculator.tsx';
import { FLOW_FIELD_PROPS } from './field-props.ts';
import type { TestSession } from './use-test-session.ts';

type FlowSheetProps = { session: TestSession; onDismiss: () => void };

export function FlowSheet({ session: { test, writer }, onDismiss }: FlowSheetProps) {
  const { control, handleSubmit, setValue } = useForm<{ flowM3h: NumberValue }>({
    defaultValues: { flowM3h: test.flowM3h },
  });
  const submitForm = handleSubmit(({ flowM3h }) => {
    if (flowM3h === null) throw new TypeError('flowM3h is required');
    writer.updateTest({ flowM3h, isFlowEstimated: false });
    onDismiss();
  });
  return (
    <Sheet title="Check the flow" onDismiss={onDismiss}>
      <FormNumberField
        control={control}
        {...FLOW_FIELD_PROPS}
        hint="It applies to the whole test, so keep the flow steady."
      />
      <FlowCalculator onCalculated={(flowM3h) => setValue('flowM3h', flowM3h, USER_EDIT_OPTIONS)} />
      <Button label="Use this flow" onPress={() => void submitForm()} />
    </Sheet>
  );
}
