import type { LevelReading } from '@well/domain/acoustics';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';
import { getCandidateName } from './candidates.ts';

type CandidatePickerProps = {
  candidates: LevelReading[];
  selected: LevelReading | undefined;
  onSelect: (candidate: LevelReading) => void;
};

export function CandidatePicker({ candidates, selected, onSelect }: CandidatePickerProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primaryContainer };
  return (
    <>
      <Notice
        tone="watch"
        title="Two echoes could be the water"
        message="The other may be a pipe fitting. Pick the depth that fits this well, or use a tape if you are unsure."
      />
      <Row wrap role="radiogroup" aria-label="Which echo is the water?" gap="md">
        {candidates.map((candidate, index) => (
          <Touchable
            key={candidate.levelM}
            role="radio"
            label={`${getCandidateName(index)}, ${formatter.formatQuantity(candidate.levelM, 'length')}`}
            aria-checked={candidate === selected}
            onPress={() => onSelect(candidate)}
            style={{ flexGrow: 1, flexBasis: 130 }}
          >
            <Card gap="xs" style={candidate === selected && selectedStyle}>
              <Row justify="space-between">
                <Text variant="label">{getCandidateName(index)}</Text>
                <Icon icon={candidate === selected ? CircleCheck : Circle} color="primary" />
              </Row>
              <QuantityFigure variant="title" value={candidate.levelM} quantity="length" />
            </Card>
          </Touchable>
        ))}
      </Row>
    </>
  );
}
