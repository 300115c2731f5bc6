import type { RejectedRow } from '@well/domain/import';
import { formatCount } from '@well/domain/text';
import { Fragment, useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { describeRejectedRow } from './import-text.ts';

const PAGE_SIZE = 20;

export function RejectedRows({ rows }: { rows: RejectedRow[] }) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Section
      title={`${formatCount(rows.length, 'row')} left out`}
      description="You can correct the file and import it again. Nothing is added twice."
    >
      <Card isList>
        {rows.slice(0, shownCount).map((row, index) => (
          <Fragment key={row.rowNumber}>
            {index > 0 && <Divider />}
            <ListRow title={`Row ${row.rowNumber}`} description={describeRejectedRow(row)} />
          </Fragment>
        ))}
      </Card>
      {shownCount < rows.length && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
