import type { AcceptedRow, ColumnMapping, ImportPlan } from '@well/domain/import';
import type { Well } from '@well/domain/records';
import { formatCount } from '@well/domain/text';
import Copy from 'lucide-react-native/icons/copy';
import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Row } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { ComparisonCard } from './comparison-card.tsx';
import { RejectedRows } from './rejected-rows.tsx';
import { StepFrame } from './step-frame.tsx';

type CheckStepProps = {
  well: Well;
  mapping: ColumnMapping;
  plan: ImportPlan;
  onBack: () => void;
  onConfirm: (rows: AcceptedRow[]) => void;
};

function SkippedRowBadges({ plan }: { plan: ImportPlan }) {
  const { rejectedRows, duplicateCount, otherWellRowCount } = plan;
  if (rejectedRows.length + duplicateCount + otherWellRowCount === 0) return null;
  return (
    <Row wrap gap="sm">
      {rejectedRows.length > 0 && (
        <Badge tone="warning" label={`${formatCount(rejectedRows.length, 'row')} with a problem`} />
      )}
      {duplicateCount > 0 && (
        <Badge
          tone="neutral"
          icon={Copy}
          label={`${formatCount(duplicateCount, 'duplicate')} skipped`}
        />
      )}
      {otherWellRowCount > 0 && (
        <Badge
          tone="neutral"
          icon={Droplet}
          label={`${formatCount(otherWellRowCount, 'row')} of other wells`}
        />
      )}
    </Row>
  );
}

export function CheckStep({ well, mapping, plan, onBack, onConfirm }: CheckStepProps) {
  const formatter = useFormatter();
  const [includesBelowBottom, setIncludesBelowBottom] = useState(false);
  const belowBottomRows = plan.acceptedRows.filter(({ isBelowBottom }) => isBelowBottom);
  const rows = plan.acceptedRows.filter(
    ({ isBelowBottom }) => includesBelowBottom || !isBelowBottom,
  );

  const footer =
    rows.length > 0 ? (
      <Button
        label={`Import ${formatCount(rows.length, 'reading')}`}
        onPress={() => onConfirm(rows)}
      />
    ) : (
      <Button label="Change my answers" onPress={onBack} />
    );
  return (
    <StepFrame wellName={well.name} step="Check" footer={footer} onBack={onBack}>
      {rows.length > 0 ? (
        <Figure variant="figure" value={String(rows.length)} unit="ready to import" />
      ) : (
        <Notice
          tone="warning"
          title="Nothing to import"
          message="No row would add a reading to your log. The reasons are below."
        />
      )}
      <SkippedRowBadges plan={plan} />
      {belowBottomRows[0] && (
        <Notice
          tone="watch"
          title={`${formatCount(belowBottomRows.length, 'reading')} below the bottom`}
          message={`The well is ${formatter.formatShortQuantity(well.totalDepthM, 'length')} deep. Check the unit, starting with row ${belowBottomRows[0].rowNumber}.`}
        >
          <SwitchRow
            title="Import anyway"
            value={includesBelowBottom}
            onChange={setIncludesBelowBottom}
          />
        </Notice>
      )}
      {rows.length > 0 && <ComparisonCard rows={rows} mapping={mapping} />}
      {plan.rejectedRows.length > 0 && <RejectedRows rows={plan.rejectedRows} />}
    </StepFrame>
  );
}
