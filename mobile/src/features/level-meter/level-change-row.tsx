import { useServices } from '../../platform/services-context.ts';
import { Divider } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

/** A smaller change is below the resolution of the meter. */
const MIN_LEVEL_CHANGE_M = 0.01;

type LevelChangeRowProps = { levelM: number; previous: { takenAt: string; valueM: number } };

export function LevelChangeRow({ levelM, previous }: LevelChangeRowProps) {
  const formatter = useFormatter();
  const dateText = formatter.formatRecentDate(previous.takenAt, useServices().getCurrentTime());
  const changeM = Math.abs(levelM - previous.valueM);
  const changeText = `${formatter.formatQuantity(changeM, 'length')} ${levelM > previous.valueM ? 'lower' : 'higher'}`;
  return (
    <>
      <ListRow title="Since last reading" description={dateText}>
        <Text variant="label">{changeM < MIN_LEVEL_CHANGE_M ? 'No change' : changeText}</Text>
      </ListRow>
      <Divider />
    </>
  );
}
