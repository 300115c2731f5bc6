import type { FlowUnit, UnitSystem } from '@well/domain/records';
import { convertFromStorage, FLOW_UNIT_DEFINITIONS } from '@well/domain/units';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePreferences } from '../preferences/preferences-provider.tsx';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';
import { ReadoutCard, type FigureText } from './readout-card.tsx';
import type { MissingReason, YieldResult } from './use-yield-result.ts';

const VISIBLE_FLOW_UNITS: Record<UnitSystem, FlowUnit[]> = {
  metric: ['m3h', 'lpm'],
  us: ['gpm', 'm3h', 'lpm'],
};

const MISSING_REASON_LABELS: Record<MissingReason, string> = {
  no_well: 'Needs a well',
  no_static_level: 'Needs static level',
  no_dynamic_level: 'Needs dynamic level',
  invalid_dynamic_level: 'Check dynamic level',
  no_drawdown: 'Too little drawdown',
};

function SpecificYieldRow({ specificYield }: Pick<YieldResult, 'specificYield'>) {
  return (
    <Row wrap justify="space-between">
      <Text color="onPrimary">Specific yield</Text>
      {'value' in specificYield ? (
        <QuantityFigure value={specificYield.value} quantity="specificYield" color="onPrimary" />
      ) : (
        <Text variant="label" color="onPrimary">
          {MISSING_REASON_LABELS[specificYield.reason]}
        </Text>
      )}
    </Row>
  );
}

type YieldCardProps = { result: YieldResult | undefined; hasFieldError: boolean };

export function YieldCard({ result, hasFieldError }: YieldCardProps) {
  const { units, formatter } = usePreferences();

  function formatFlow(flowUnit: FlowUnit): FigureText {
    const unit = FLOW_UNIT_DEFINITIONS[flowUnit];
    const value = result
      ? formatter.formatDecimal(convertFromStorage(result.flowM3h, unit), unit.fractionDigits)
      : '–';
    return { value, unit: unit.symbol };
  }

  const secondaryUnits = VISIBLE_FLOW_UNITS[units.unitSystem].filter(
    (flowUnit) => flowUnit !== units.flowUnit,
  );
  return (
    <ReadoutCard
      title="Yield"
      mainFigure={formatFlow(units.flowUnit)}
      secondaryFigures={secondaryUnits.map(formatFlow)}
    >
      {result ? (
        <SpecificYieldRow specificYield={result.specificYield} />
      ) : (
        <Text color="onPrimary">
          {hasFieldError ? 'Check the marked fields below.' : 'Time the filling of a container.'}
        </Text>
      )}
    </ReadoutCard>
  );
}
