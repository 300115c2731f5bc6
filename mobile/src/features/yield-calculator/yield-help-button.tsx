import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

const TITLE = 'How to measure yield';

const STEPS = [
  {
    title: 'Start with the pump off',
    text: 'Open the cap with the power cut. For specific yield, save a static level after the pump has been off for a few hours.',
  },
  {
    title: 'Run the pump until the flow is steady',
    text: 'Run it for the same time in every test, so that you can compare the results.',
  },
  {
    title: 'Time the filling of a container',
    text: 'Catch all the water, ahead of any pressure tank. A larger container gives a more exact result.',
  },
  {
    title: 'Take the dynamic level',
    text: 'Measure the depth to water while the pump is still running.',
  },
];

export function YieldHelpButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={TITLE} icon={CircleQuestionMark} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={TITLE} onDismiss={() => setIsOpen(false)}>
          {STEPS.map(({ title, text }, index) => (
            <Column key={title} accessible>
              <Text variant="label">{`${index + 1}. ${title}`}</Text>
              <Text color="textMuted">{text}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
