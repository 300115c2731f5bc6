import CircleStop from 'lucide-react-native/icons/circle-stop';
import Timer from 'lucide-react-native/icons/timer';
import type { Control } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Field, FieldBox } from '../../ui/field.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TEXT_VARIANTS } from '../../ui/theme/typography.ts';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { YIELD_FIELD_PROPS } from '../measurements/yield-field-props.ts';
import type { Stopwatch } from './use-stopwatch.ts';
import type { YieldFormValues } from './yield-form-values.ts';

/** The distance below the field's label at which the button is centred on the input. */
const BUTTON_OFFSET = 6;
/** Keeps the touch target the same size for both labels. */
const MIN_BUTTON_WIDTH = 136;
/** Above this, the input and the button do not fit side by side at 320 dp. */
const MAX_ROW_FONT_SCALE = 1.3;

type FillTimeFieldProps = { control: Control<YieldFormValues>; stopwatch: Stopwatch };

export function FillTimeField({ control, stopwatch }: FillTimeFieldProps) {
  const { fontScale } = useWindowDimensions();
  const isRow = fontScale <= MAX_ROW_FONT_SCALE;
  const labelHeight = TEXT_VARIANTS.label.lineHeight * fontScale;
  const isRunning = stopwatch.startTime !== undefined;
  return (
    <Column gap="sm" style={{ flexDirection: isRow ? 'row' : 'column' }}>
      <Column fill={isRow}>
        {isRunning && (
          <Field label={YIELD_FIELD_PROPS.fillTimeS.label}>
            <FieldBox isFocused>
              <Text variant="input" color="textMuted">
                Timing…
              </Text>
            </FieldBox>
          </Field>
        )}
        {/* The field stays mounted, because the form does not validate an unmounted field. */}
        <Column style={isRunning && { display: 'none' }}>
          <FormNumberField control={control} {...YIELD_FIELD_PROPS.fillTimeS} />
        </Column>
      </Column>
      <Column
        style={isRow && { minWidth: MIN_BUTTON_WIDTH, paddingTop: labelHeight + BUTTON_OFFSET }}
      >
        <Button
          variant="secondary"
          icon={isRunning ? CircleStop : Timer}
          label={isRunning ? 'Stop' : 'Stopwatch'}
          onPress={isRunning ? stopwatch.stopTiming : stopwatch.startTiming}
        />
      </Column>
    </Column>
  );
}
