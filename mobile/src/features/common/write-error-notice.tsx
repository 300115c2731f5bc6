import { Notice } from '../../ui/notice.tsx';

export function WriteErrorNotice({ title = 'Could not save' }: { title?: string }) {
  return (
    <Notice
      tone="warning"
      title={title}
      message="Nothing is lost. Check that the phone has free storage, then try again."
    />
  );
}
