import { Card } from '../../ui/card.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../welcome/disclaimer.ts';
import { UnitsSection } from './units-section.tsx';

export function SettingsScreen() {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScrollBody>
        <UnitsSection />
        <Section title={DISCLAIMER_TITLE}>
          <Card>
            <Text>{DISCLAIMER_TEXT}</Text>
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
