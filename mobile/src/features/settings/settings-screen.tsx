import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '@well/domain/text';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import { Card } from '../../ui/card.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Divider } from '../../ui/layout.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { AccountSection } from '../account/account-section.tsx';
import { DeleteDataRow } from '../account/delete-data-row.tsx';
import { OrphanedWellNotice } from '../account/orphaned-well-notice.tsx';
import { AdPrivacyRow } from '../ads/ad-privacy-row.tsx';
import { AdFreePanel } from '../purchases/ad-free-panel.tsx';
import { UnitsSection } from './units-section.tsx';

export function SettingsScreen() {
  const router = useRouter();
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <OrphanedWellNotice />
      <ScrollBody>
        <AccountSection />
        <UnitsSection />
        <Section title="Ads">
          <Card isList>
            <AdFreePanel />
            <AdPrivacyRow />
          </Card>
        </Section>
        <Section title="Reports">
          <Card isList>
            <LinkRow
              icon={FileText}
              title="Letterhead"
              description="Your firm’s name, contact line and logo"
              onPress={() => router.navigate('/letterhead')}
            />
          </Card>
        </Section>
        <Section title="Your data">
          <Card isList>
            <LinkRow
              icon={Archive}
              title="Export and restore"
              description="Spreadsheets, or a full archive with photos"
              onPress={() => router.navigate('/export')}
            />
            <Divider />
            <DeleteDataRow />
          </Card>
        </Section>
        <Section title={DISCLAIMER_TITLE}>
          <Card>
            <Text>{DISCLAIMER_TEXT}</Text>
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
