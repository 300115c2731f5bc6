import CopyCheck from 'lucide-react-native/icons/copy-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';

export function RestorePanel() {
  return (
    <Section
      title="Restore from an archive"
      description="Adds the wells, log and photos of an archive to this phone."
    >
      <Card isList>
        <ListRow
          icon={ShieldCheck}
          title="Newer changes stay"
          description="Anything that you added or edited since is kept"
        />
        <Divider />
        <ListRow
          icon={Undo2}
          title="Deleted records come back"
          description="If they are in the archive"
        />
        <Divider />
        <ListRow
          icon={CopyCheck}
          title="Safe to repeat"
          description="Restoring the same file again makes no duplicates"
        />
      </Card>
    </Section>
  );
}
