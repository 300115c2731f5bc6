import { Card } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { METHOD_FIELD_PROPS } from './field-props.ts';
import type { TestSession } from './use-test-session.ts';

export function MethodCard({ session }: { session: TestSession }) {
  return (
    <Card>
      <Field
        label={METHOD_FIELD_PROPS.label}
        hint="Keep this screen open. Readings and warnings pause while it is closed."
      >
        <SegmentedControl
          {...METHOD_FIELD_PROPS}
          value={session.test.method}
          onChange={session.selectMethod}
        />
      </Field>
    </Card>
  );
}
