import { useRouter } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';

const ENTRY_TYPES = [
  {
    icon: Ruler,
    title: 'Water level',
    description: 'A reading from a tape',
    path: 'measurements/new',
  },
  {
    icon: ArrowDownToLine,
    title: 'Depth',
    description: 'To the bottom of the well',
    path: 'measurements/new?kind=depth',
  },
  {
    icon: Timer,
    title: 'Yield',
    description: 'A flow that you already know',
    path: 'measurements/new?kind=yield',
  },
  {
    icon: Wrench,
    title: 'Service work',
    description: 'Cleaning, a new pump, a repair',
    path: 'service-events/new',
  },
  {
    icon: FileSpreadsheet,
    title: 'Import a spreadsheet',
    description: 'Earlier readings from a CSV or Excel file',
    path: 'import',
  },
];

export function AddEntryButton({ wellId }: { wellId: string }) {
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(path: string) {
    setIsOpen(false);
    router.navigate(`/wells/${wellId}/${path}`);
  }

  return (
    <>
      <Button variant="text" icon={Plus} label="Add" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Add to the log" onDismiss={() => setIsOpen(false)}>
          <Column>
            {ENTRY_TYPES.map(({ path, ...row }) => (
              <LinkRow key={path} {...row} onPress={() => openForm(path)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
