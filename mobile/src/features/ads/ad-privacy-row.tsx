import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useServices } from '../../platform/services-context.ts';
import { Column, Divider } from '../../ui/layout.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { useAdConsent } from './ad-consent-provider.tsx';

export function AdPrivacyRow() {
  const { ads } = useServices();
  const { consent, setConsent } = useAdConsent();
  const openAction = useAsyncAction(async () => setConsent(await ads.showPrivacyOptions()));

  if (!consent?.hasPrivacyOptions) return null;
  return (
    <>
      <Divider />
      <LinkRow
        icon={ShieldCheck}
        title="Ad privacy options"
        description="Choose how ads may use your data"
        onPress={openAction.startAction}
      />
      {openAction.hasFailed && (
        <Column style={{ paddingBottom: SPACING.md }}>
          <Notice
            tone="warning"
            title="Could not open the options"
            message="Check your connection and try again."
          />
        </Column>
      )}
    </>
  );
}
