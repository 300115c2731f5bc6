import Store from 'lucide-react-native/icons/store';
import { useMemo } from 'react';
import { defer } from 'rxjs';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useQuery } from '../common/use-query.ts';

export function BuyButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { purchases } = useServices();
  const priceQuery = useQuery(useMemo(() => defer(purchases.getPrice), [purchases]));

  switch (priceQuery.status) {
    case 'loading':
      return <Button label="Getting the price…" isBusy onPress={undefined} />;
    case 'error':
      return (
        <>
          <Notice
            tone="watch"
            icon={Store}
            title="The store is not available"
            message="Check that this phone is signed in to its app store."
          />
          <Button variant="secondary" label="Try the store again" onPress={priceQuery.retryQuery} />
        </>
      );
    case 'ready':
      return (
        <Button label={`Remove ads for ${priceQuery.data}`} isBusy={isBusy} onPress={onPress} />
      );
  }
}
