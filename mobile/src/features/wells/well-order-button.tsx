import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import type { WellOrder } from './well-search.ts';

const ORDER_OPTIONS: { order: WellOrder; title: string; description: string }[] = [
  { order: 'severity', title: 'Severity', description: 'Warnings first' },
  { order: 'lastMeasured', title: 'Last measured', description: 'Most recent first' },
  { order: 'name', title: 'Name', description: 'A to Z' },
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
          <Column role="radiogroup" aria-label="Sort by">
            {ORDER_OPTIONS.map(({ order, title, description }) => (
              <Touchable
                key={order}
                role="radio"
                label={title}
                aria-checked={order === value}
                onPress={() => {
                  onChange(order);
                  setIsOpen(false);
                }}
              >
                <ListRow title={title} description={description}>
                  {order === value && <Icon icon={Check} color="primary" />}
                </ListRow>
              </Touchable>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
