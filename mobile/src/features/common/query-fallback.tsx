import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../ui/button.tsx';
import { LoadingState, MessageState } from '../../ui/message-state.tsx';
import type { UnresolvedQuery } from './use-query.ts';

export function QueryFallback({ query }: { query: UnresolvedQuery }) {
  if (query.status === 'loading') return <LoadingState />;
  return (
    <MessageState
      icon={TriangleAlert}
      tone="warning"
      title="Could not open your records"
      message="Nothing has been deleted. Check that the phone has free storage, then try again."
    >
      <Button label="Try again" onPress={query.retryQuery} />
    </MessageState>
  );
}
