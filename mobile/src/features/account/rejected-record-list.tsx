import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { RejectedRecord } from '../../sync/types.ts';
import { Column } from '../../ui/layout.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';

const MAX_ROW_COUNT = 5;

const RECORD_LINKS: Record<
  RejectedRecord['collection'],
  { name: string; getPath: (rejectedRecord: RejectedRecord) => string }
> = {
  wells: { name: 'A well', getPath: ({ id }) => `/wells/${id}/edit` },
  measurements: {
    name: 'A measurement',
    getPath: ({ wellId = '', id }) => `/wells/${wellId}/measurements/${id}`,
  },
  serviceEvents: {
    name: 'A service entry',
    getPath: ({ wellId = '', id }) => `/wells/${wellId}/service-events/${id}`,
  },
  pumpingTests: {
    name: 'A pumping test',
    getPath: ({ wellId = '', id }) => `/wells/${wellId}/pumping-tests/${id}`,
  },
  photos: { name: 'A photo', getPath: ({ wellId = '', id }) => `/wells/${wellId}/photos/${id}` },
  settings: { name: 'A setting', getPath: () => '/settings' },
};

export function RejectedRecordList({ rejectedRecords }: { rejectedRecords: RejectedRecord[] }) {
  const router = useRouter();
  if (rejectedRecords.length === 0) return null;
  return (
    <Column>
      {rejectedRecords.slice(0, MAX_ROW_COUNT).map((rejectedRecord) => {
        const { name, getPath } = RECORD_LINKS[rejectedRecord.collection];
        return (
          <LinkRow
            key={rejectedRecord.id}
            icon={TriangleAlert}
            tone="warning"
            title={`${name} was refused`}
            description={`Check it and save it again. The server says: ${rejectedRecord.message}`}
            onPress={() => router.navigate(getPath(rejectedRecord))}
          />
        );
      })}
      {rejectedRecords.length > MAX_ROW_COUNT && (
        <Text color="textMuted">And {rejectedRecords.length - MAX_ROW_COUNT} more.</Text>
      )}
    </Column>
  );
}
