import { Notice } from '../../ui/notice.tsx';

const NOTICES = {
  unclearEcho: {
    tone: 'watch',
    title: 'Treat this level with caution',
    advice: 'The echoes were unclear. Repeat, or check with a tape.',
    saveText: 'You can save it, but diagnoses will not use it.',
  },
  wrongEcho: {
    tone: 'warning',
    title: 'The tape disagrees with this level',
    advice: 'Enter the tape reading by hand.',
    saveText: 'If you save this level, diagnoses will not use it.',
  },
} as const;

type LowConfidenceNoticeProps = { isContradicted: boolean; canSave: boolean };

export function LowConfidenceNotice({ isContradicted, canSave }: LowConfidenceNoticeProps) {
  const { tone, title, advice, saveText } = isContradicted
    ? NOTICES.wrongEcho
    : NOTICES.unclearEcho;
  const consequence = canSave ? saveText : 'This level is too uncertain to calculate with.';
  return <Notice tone={tone} title={title} message={`${advice} ${consequence}`} />;
}
