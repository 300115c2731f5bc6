import type { WellOrder } from '@well/domain/summary';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { RadioList } from '../../ui/radio-list.tsx';
import { Sheet } from '../../ui/sheet.tsx';

const ORDER_OPTIONS: { value: WellOrder; label: string; description: string }[] = [
  { value: 'severity', label: 'Severity', description: 'Warnings first' },
  { value: 'lastMeasured', label: 'Last measured', description: 'Most recent first' },
  { value: 'name', label: 'Name', description: 'A to Z' },
];

export function WellOrderButton({
  value,
  onChange,
}: {
  value: WellOrder;
  onChange: (order: WellOrder) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Sort wells" icon={ArrowUpDown} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Sort by" onDismiss={() => setIsOpen(false)}>
          <RadioList
            label="Sort by"
            options={ORDER_OPTIONS}
            value={value}
            onChange={(order) => {
              onChange(order);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
