import { LIMITS } from '@well/domain/records';
import type { LucideIcon } from 'lucide-react-native';
import Power from 'lucide-react-native/icons/power';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { PhoneOverWell } from '../level-meter/phone-over-well.tsx';
import { describeProgress, formatCountdown } from './time-text.ts';
import type { TapeForm } from './use-tape-form.tsx';
import type { TestSession } from './use-test-session.ts';

/** The height of PhoneOverWell, so that the plot does not move when a recording starts. */
const PANEL_STYLE = { minHeight: 156 };
const METHOD_TEXTS = { acoustic: 'measuring by sound', manual: 'measuring by tape' };

type PromptCardProps = { icon: LucideIcon; title: string; children: ReactNode };

function PromptCard({ icon, title, children }: PromptCardProps) {
  const colors = useColors();
  const colorStyle = {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  };
  return (
    <Card justify="center" style={[PANEL_STYLE, colorStyle]}>
      <Row accessible role="alert" aria-live="assertive" gap="sm">
        <Icon icon={icon} color="primary" size={26} />
        <Text variant="heading">{title}</Text>
      </Row>
      {children}
    </Card>
  );
}

/** Shows what happens next, or what the user must do now. */
export function StatusPanel({ session, tapeForm }: { session: TestSession; tapeForm: TapeForm }) {
  const { test, elapsedS, isStopRequested } = session;
  const progressText = describeProgress(test, elapsedS);
  const readingHint = isStopRequested
    ? 'Keep the pump running for this last reading.'
    : progressText;

  if (session.isReadyToStop) {
    return (
      <PromptCard icon={Power} title="Switch the pump off">
        <Text>
          Tap below at the moment the pump stops. The readings then follow the rising water.
        </Text>
      </PromptCard>
    );
  }
  if (session.isAtLimit) {
    return (
      <PromptCard icon={Power} title="Time to finish">
        <Text>This test cannot take more readings. Finish it to see the result.</Text>
      </PromptCard>
    );
  }
  if (session.isTapeDue) {
    return (
      <PromptCard icon={Ruler} title="Read the tape now">
        <FormNumberField
          control={tapeForm.control}
          name="levelM"
          label="Depth to water"
          quantity="length"
          range={LIMITS.levelM}
          requiredMessage="Enter the tape reading."
          hint={readingHint}
        />
      </PromptCard>
    );
  }
  if (session.isRecording) {
    return (
      <Row gap="lg" style={PANEL_STYLE}>
        <PhoneOverWell isAnimated />
        <Column fill accessible gap="xs">
          <Text variant="heading">Measuring…</Text>
          <Text color="textMuted">{readingHint}</Text>
        </Column>
      </Row>
    );
  }
  if (isStopRequested) {
    return (
      <PromptCard icon={Ruler} title="The last reading failed">
        <Text>
          Try again or use the tape. To go without it, switch the pump off and tap Already off.
        </Text>
      </PromptCard>
    );
  }
  return (
    <Column accessible align="center" justify="center" style={PANEL_STYLE}>
      <Text color="textMuted">Next reading in</Text>
      <Figure variant="display" value={formatCountdown(session.dueS - elapsedS)} />
      <Text
        color="textMuted"
        align="center"
      >{`${progressText} · ${METHOD_TEXTS[session.method]}`}</Text>
    </Column>
  );
}
