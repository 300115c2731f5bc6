import { CROSS_SECTION_SIZE, type CrossSection } from '@well/domain/cross-section';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { WellCrossSection } from './well-cross-section.tsx';

const MAX_WINDOW_WIDTH_FRACTION = 0.41;
const MIN_TEXT_WIDTH = 104;

/** Shows the cross-section with text beside it, or below it when the text is enlarged. */
export function CrossSectionCard({
  section,
  children,
}: {
  section: CrossSection;
  children: ReactNode;
}) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card>
      <Row wrap gap="md" justify="center">
        <WellCrossSection
          section={section}
          width={Math.min(CROSS_SECTION_SIZE.width, width * MAX_WINDOW_WIDTH_FRACTION)}
        />
        <Column
          gap="md"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          {children}
        </Column>
      </Row>
    </Card>
  );
}
