import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { canSignIn } from '../../sync/session/sign-in.ts';
import { Card } from '../../ui/card.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Column } from '../../ui/layout.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { useAccount } from '../account/account-context.ts';
import { SignInButton } from '../account/sign-in-button.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useIsOnline } from '../common/use-is-online.ts';
import { useWellList } from '../wells/use-well-list.ts';
import { RegionalMap } from './regional-map.tsx';
import { SharingSwitch } from './sharing-switch.tsx';

function MessageScreen({ children }: { children: ReactNode }) {
  return (
    <Screen header={<TabHeader title="Map" />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function UnavailableState({ isOnline }: { isOnline: boolean }) {
  if (!canSignIn(useServices())) {
    return (
      <MessageState
        icon={MapIcon}
        tone="neutral"
        title="No map in this version"
        message="This version of the app works on your phone only. Your wells and all tools work as usual."
      />
    );
  }
  if (!isOnline) {
    return (
      <MessageState
        icon={WifiOff}
        tone="neutral"
        title="Map needs a connection"
        message="It returns as soon as you are online. Everything else works offline."
      />
    );
  }
  return (
    <MessageState
      icon={MapIcon}
      title="Sign in to see the map"
      message="See how deep the wells near you are, and whether the water is rising or falling. Your own wells stay private unless you share them."
    >
      <Column gap="md" style={{ alignSelf: 'stretch' }}>
        <SignInButton />
      </Column>
    </MessageState>
  );
}

export function MapScreen() {
  const { server } = useServices();
  const { api, session } = useAccount();
  const isOnline = useIsOnline();
  const query = useWellList();
  const wells = useMemo(
    () => (query.status === 'ready' ? query.data.map(({ well }) => well) : []),
    [query],
  );
  const hasAccount = session.type === 'account';

  if (query.status !== 'ready') {
    return (
      <MessageScreen>
        <QueryFallback query={query} />
      </MessageScreen>
    );
  }
  if (server && api && isOnline && hasAccount && session.tokens) {
    return <RegionalMap api={api} serverUrl={server.url} wells={wells} />;
  }
  return (
    <MessageScreen>
      <UnavailableState isOnline={isOnline} />
      {hasAccount && (
        <Card isList>
          <SharingSwitch wells={wells} />
        </Card>
      )}
    </MessageScreen>
  );
}
