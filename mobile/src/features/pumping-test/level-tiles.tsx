import { getLatestLevel, listRecoveredRatios } from '@well/domain/pumping-schedule';
import { removeFloatError } from '@well/domain/units';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';
import type { TestSession } from './use-test-session.ts';

function Tile({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Card accessible style={{ flexGrow: 1, minWidth: '45%', gap: 0 }}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </Card>
  );
}

function LengthTile({ label, lengthM }: { label: string; lengthM: number }) {
  return (
    <Tile label={label}>
      <QuantityFigure value={lengthM} quantity="length" />
    </Tile>
  );
}

function PhaseTile({ session: { test, well, isPumping } }: { session: TestSession }) {
  const { levelM } = getLatestLevel(test);
  const recoveredRatio = listRecoveredRatios(test).at(-1);
  if (recoveredRatio !== undefined) {
    const percent = Math.floor(removeFloatError(100 * clamp(recoveredRatio, 0, 1)));
    return (
      <Tile label="Recovered">
        <Figure value={String(percent)} unit="%" />
      </Tile>
    );
  }
  if (isPumping && well.pumpIntakeM !== undefined) {
    const label = levelM > well.pumpIntakeM ? 'Below pump' : 'Above pump';
    return <LengthTile label={label} lengthM={Math.abs(well.pumpIntakeM - levelM)} />;
  }
  return <LengthTile label="Drawdown" lengthM={levelM - test.staticLevelM} />;
}

export function LevelTiles({ session }: { session: TestSession }) {
  return (
    <Row wrap gap="md" align="stretch">
      <LengthTile label="Latest level" lengthM={getLatestLevel(session.test).levelM} />
      <PhaseTile session={session} />
    </Row>
  );
}
