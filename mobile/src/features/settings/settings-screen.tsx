import { Card } from '../../ui/card.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { AccountSection } from '../account/account-section.tsx';
import { DeleteDataRow } from '../account/delete-data-row.tsx';
import { OrphanedWellNotice } from '../account/orphaned-well-notice.tsx';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../welcome/disclaimer.ts';
import { UnitsSection } from './units-section.tsx';

export function SettingsScreen() {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <OrphanedWellNotice />
      <ScrollBody>
        <AccountSection />
        <UnitsSection />
        <Section title="Your data">
          <Card isList>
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
