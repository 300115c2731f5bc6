import Hand from 'lucide-react-native/icons/hand';
import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { PhoneOverWell } from './phone-over-well.tsx';

/** With less room, as in large text, the text moves below the illustration. */
const MIN_TEXT_WIDTH = 128;

const STEPS = [
  {
    icon: ShieldAlert,
    text: 'Cut the pump’s power while you open the cap. Never touch wires or enter a pit.',
  },
  { icon: Volume2, text: 'Turn the volume all the way up.' },
  { icon: HeadphoneOff, text: 'Disconnect headphones and speakers.' },
  { icon: Hand, text: 'Keep a firm grip on the phone.' },
];

export function GuidanceCard() {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <Row wrap gap="lg" justify="center">
        <PhoneOverWell />
        <Column
          gap="xs"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          <Text role="heading" variant="subheading">
            Hold the phone over the opening
          </Text>
          <Text color="textMuted">
            Bottom edge down, level with the top of the casing. It plays five chirps and times their
            echoes.
          </Text>
        </Column>
      </Row>
      <Divider />
      {STEPS.map(({ icon, text }) => (
        <Row key={text} gap="md" align="flex-start">
          <Icon icon={icon} color="primary" />
          <Text>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}
