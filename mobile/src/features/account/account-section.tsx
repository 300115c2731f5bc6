import { formatLocalTimestamp } from '@well/domain/records';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useServices } from '../../platform/services-context.ts';
import { canSignIn } from '../../sync/session/sign-in.ts';
import type { SyncStatus } from '../../sync/types.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { useAccount, useSyncStatus } from './account-context.ts';
import { RejectedRecordList } from './rejected-record-list.tsx';
import { SignInButton } from './sign-in-button.tsx';
import { SignOutRow } from './sign-out-row.tsx';
import { describeSyncStatus } from './sync-text.ts';

function SyncDetails({ status, isExpired }: { status: SyncStatus; isExpired: boolean }) {
  const { session, syncEngine } = useAccount();
  const { getCurrentTime } = useServices();
  const formatter = useFormatter();
  const { tone, icon, label, message } = describeSyncStatus(status, session);
  const lastSyncText =
    status.lastSyncedAt === undefined
      ? 'never'
      : formatter.formatRecentDate(
          formatLocalTimestamp(new Date(status.lastSyncedAt)),
          getCurrentTime(),
        );
  return (
    <Column gap="md" style={{ paddingVertical: SPACING.md }}>
      <Row wrap gap="sm" justify="space-between">
        <Badge tone={tone} icon={icon} label={label} />
        <Text variant="caption" color="textMuted">
          Last sync: {lastSyncText}
        </Text>
      </Row>
      <Text>{message}</Text>
      <RejectedRecordList rejectedRecords={status.rejectedRecords} />
      {isExpired ? (
        <SignInButton />
      ) : (
        <Button
          variant="secondary"
          label="Sync now"
          isBusy={status.activity === 'syncing'}
          onPress={() => void syncEngine?.syncNow()}
        />
      )}
    </Column>
  );
}

export function AccountSection() {
  const services = useServices();
  const { session } = useAccount();
  const status = useSyncStatus();

  if (session.type !== 'account') {
    return (
      <Card isList>
        <ListRow
          icon={Smartphone}
          title="No account"
          description="Your wells are stored only on this phone."
        />
        {canSignIn(services) && (
          <Column gap="md" style={{ paddingBottom: SPACING.md }}>
            <Text>
              Sign in to back them up and use them on your other devices. Everything you entered
              comes along.
            </Text>
            <SignInButton />
          </Column>
        )}
      </Card>
    );
  }
  return (
    <Card isList>
      <ListRow icon={UserRound} title={session.user.displayName} description={session.user.email} />
      <Divider />
      {status && <SyncDetails status={status} isExpired={!session.tokens} />}
      <Divider />
      <SignOutRow />
    </Card>
  );
}
