import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { LinkRow } from '../../ui/list-row.tsx';
import { WellPickerSheet } from '../wells/well-picker-sheet.tsx';

export function ReportRow() {
  const router = useRouter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={FileText}
        title="Report"
        description="Make a PDF or text report of a well"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <WellPickerSheet
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(well) => {
            setIsPickerOpen(false);
            router.navigate(`/wells/${well.id}/report`);
          }}
        />
      )}
    </>
  );
}
