import { isInRange, LIMITS } from '@well/domain/records';
import { useWatch } from 'react-hook-form';
import { Statistic } from '../../ui/statistic.tsx';
import { Text } from '../../ui/text.tsx';
import { toOptionalNumber } from '../forms/form-values.ts';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';
import { CrossSectionCard } from '../wells/cross-section-card.tsx';
import { getDepthsFromCasingTop, type WellForm, type WellFormValues } from './well-form-values.ts';

function getGeometry(values: WellFormValues) {
  const casingTopHeightM = toOptionalNumber(values.casingTopHeightM);
  return { ...getDepthsFromCasingTop(values), casingTopHeightM };
}

export function GeometryPreview({ form }: { form: WellForm }) {
  const geometry = useWatch({ control: form.control, compute: getGeometry });
  const { totalDepthM, passportStaticLevelM } = geometry;
  if (totalDepthM === undefined || !isInRange(totalDepthM, LIMITS.totalDepthM)) return null;
  return (
    <CrossSectionCard section={{ ...geometry, totalDepthM, waterLevelM: passportStaticLevelM }}>
      <Statistic label="Depth from top of casing">
        <QuantityFigure value={totalDepthM} quantity="length" />
      </Statistic>
      <Text variant="caption" color="textMuted">
        Drawn to scale. The pump, screen and water appear as you fill them in.
      </Text>
    </CrossSectionCard>
  );
}
