import {
  CROSS_SECTION_SIZE,
  listMarkers,
  renderCrossSectionSvg,
  type CrossSection,
} from '@well/domain/cross-section';
import { useId } from 'react';
import { SvgXml } from 'react-native-svg';
import { Column } from '../../ui/layout.tsx';
import { FONT_FAMILIES } from '../../ui/theme/typography.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';

const FONT_ATTRIBUTES = {
  name: `font-family="${FONT_FAMILIES.semibold}"`,
  value: `font-family="${FONT_FAMILIES.regular}"`,
};

type WellCrossSectionProps = { section: CrossSection; width?: number };

export function WellCrossSection({
  section,
  width = CROSS_SECTION_SIZE.width,
}: WellCrossSectionProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const gradientId = useId();

  function formatDepth(depthM: number): string {
    return formatter.formatQuantity(depthM, 'length', 1);
  }
  const style = { colors, gradientId, formatDepth, fontAttributes: FONT_ATTRIBUTES };
  const summary = listMarkers(section)
    .map(({ name, depthM }) => `${name} at ${formatDepth(depthM)}.`)
    .join(' ');

  return (
    <Column accessible role="img" aria-label={`Cross-section of the well. ${summary}`}>
      <SvgXml
        xml={renderCrossSectionSvg(section, style)}
        width={width}
        height={(width * CROSS_SECTION_SIZE.height) / CROSS_SECTION_SIZE.width}
      />
    </Column>
  );
}
