import { compareBySeverity, type Diagnoses } from '@well/domain/diagnostics';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ScrollBody } from '../../ui/screen.tsx';
import { useSnackbar } from '../../ui/snackbar.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { DiagnosisCard } from './diagnosis-card.tsx';

type DiagnosticsTabProps = { wellId: string; diagnoses: Diagnoses; onRerun: () => void };

export function DiagnosticsTab({ wellId, diagnoses, onRerun }: DiagnosticsTabProps) {
  const formatter = useFormatter();
  const showSnackbar = useSnackbar();
  const { evaluatedAt } = diagnoses[0];
  return (
    <ScrollBody>
      <Row wrap justify="space-between" style={{ marginBottom: -SPACING.sm }}>
        <Text variant="caption" color="textMuted">
          Checked {formatter.formatDate(evaluatedAt)}, {formatter.formatTime(evaluatedAt)}
        </Text>
        <Button
          variant="text"
          icon={RotateCcw}
          label="Re-run"
          onPress={() => {
            onRerun();
            showSnackbar({ text: 'Diagnoses are up to date' });
          }}
        />
      </Row>
      {[...diagnoses].sort(compareBySeverity).map((diagnosis) => (
        <DiagnosisCard key={diagnosis.rule} wellId={wellId} diagnosis={diagnosis} />
      ))}
    </ScrollBody>
  );
}
