import { formatLocalDate, parseWallClockTime } from '@well/domain/records';
import { useServices } from '../../platform/services-context.ts';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Field } from '../../ui/field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import type { Option } from '../../ui/segmented-control.tsx';
import { PickerButton } from '../forms/picker-button.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import {
  getPresetPeriod,
  isPeriodReversed,
  type PeriodPreset,
  type ReportOptions,
} from './report-options.ts';

const PRESET_OPTIONS: Option<PeriodPreset>[] = [
  { value: 3, label: '3 months' },
  { value: 12, label: '1 year' },
  { value: 'all', label: 'All' },
  { value: 'custom', label: 'Custom' },
];
const DATE_FIELDS = [
  { name: 'startDate', label: 'From', unboundedText: 'First entry' },
  { name: 'endDate', label: 'To', unboundedText: 'Today' },
] as const;
const MIN_DATE_FIELD_WIDTH = 170;

type PeriodOptions = Pick<ReportOptions, 'period' | 'periodPreset'>;
type PeriodFieldProps = { value: PeriodOptions; onChange: (value: PeriodOptions) => void };

export function PeriodField({ value: { period, periodPreset }, onChange }: PeriodFieldProps) {
  const { getCurrentTime } = useServices();
  const formatter = useFormatter();
  return (
    <>
      <Field label="Period">
        <ChipGroup
          label="Period"
          options={PRESET_OPTIONS}
          value={periodPreset}
          onChange={(preset) =>
            onChange({
              periodPreset: preset,
              period: getPresetPeriod(preset, period, getCurrentTime()),
            })
          }
        />
      </Field>
      {periodPreset === 'custom' && (
        <Row wrap gap="md">
          {DATE_FIELDS.map(({ name, label, unboundedText }) => (
            <Column key={name} style={{ flexGrow: 1, minWidth: MIN_DATE_FIELD_WIDTH }}>
              <Field label={label}>
                <PickerButton
                  mode="date"
                  label={label}
                  text={period[name] ? formatter.formatDate(period[name]) : unboundedText}
                  value={period[name] ? parseWallClockTime(period[name]) : getCurrentTime()}
                  isInvalid={isPeriodReversed(period)}
                  onChange={(date) =>
                    onChange({ periodPreset, period: { ...period, [name]: formatLocalDate(date) } })
                  }
                />
              </Field>
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}
