import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useIsOnline } from '../common/use-is-online.ts';
import { BuyButton } from './buy-button.tsx';
import { useEntitlement } from './entitlement-provider.tsx';
import { usePurchaseActions } from './use-purchase-actions.ts';

function PurchaseOffer() {
  const isOnline = useIsOnline();
  const { isPaymentPending } = useEntitlement();
  const { startOperation, activeOperation, notice } = usePurchaseActions();
  return (
    <>
      <ListRow icon={MegaphoneOff} title="Go ad-free" description="Pay once. No subscription." />
      <Column gap="sm" style={{ paddingBottom: isOnline ? SPACING.xs : SPACING.md }}>
        {notice && <Notice {...notice} />}
        {isOnline && !isPaymentPending && (
          <BuyButton isBusy={activeOperation === 'buy'} onPress={() => startOperation('buy')} />
        )}
        {isOnline ? (
          <Button
            variant="text"
            label="Restore purchase"
            isBusy={activeOperation === 'restore'}
            onPress={() => startOperation('restore')}
          />
        ) : (
          <Notice
            tone="neutral"
            icon={WifiOff}
            message="Connect to the internet to buy or restore."
          />
        )}
      </Column>
    </>
  );
}

export function AdFreePanel() {
  const { server } = useServices();
  const { isAdFree, purchaseStatus } = useEntitlement();
  if (!isAdFree) return <PurchaseOffer />;
  return (
    <ListRow
      icon={BadgeCheck}
      tone="ok"
      title="Ads are removed"
      description={
        server && purchaseStatus === 'unverified'
          ? 'We will confirm your purchase later. There is nothing you need to do.'
          : 'Thank you for supporting the app.'
      }
    />
  );
}
