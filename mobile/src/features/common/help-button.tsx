import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

type HelpButtonProps = { label: string; steps: { title: string; text: string }[] };

export function HelpButton({ label, steps }: HelpButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={CircleQuestionMark} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          {steps.map(({ title, text }, index) => (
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
