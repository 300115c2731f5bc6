import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useSnackbar } from '../../ui/snackbar.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { createReportFile, type ReportRequest } from './report-document.ts';
import { findOptionsError } from './report-options.ts';

const ERROR_TEXTS = {
  create: {
    title: 'Could not make the report',
    message: 'Check that the phone has free storage, or choose a shorter period. Then try again.',
  },
  share: { title: 'Could not share the report', message: 'Try again, or save it instead.' },
  save: { title: 'Could not save the report', message: 'Try another folder, or share it instead.' },
};

export function ReportFooter({ request }: { request: ReportRequest }) {
  const { options, services } = request;
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<keyof typeof ERROR_TEXTS>('create');
  const action = useAsyncAction(async (destination: 'share' | 'save') => {
    setStep('create');
    const file = await createReportFile(request);
    // Leaving the screen cancels, so that no system sheet opens over another screen.
    if (!navigation.isFocused()) return;
    setStep(destination);
    if (destination === 'share') await services.shareFile(file);
    else if (await services.saveFile(file)) showSnackbar({ text: 'Report saved' });
  });

  const optionsError = findOptionsError(options);
  if (action.isPending) return <Button isBusy label="Making the report…" onPress={undefined} />;
  if (optionsError !== undefined) return <Notice tone="warning" message={optionsError} />;
  return (
    <>
      {action.hasFailed && <Notice tone="warning" {...ERROR_TEXTS[step]} />}
      <Row wrap gap="sm" align="stretch">
        <Button
          grow
          label={options.format === 'pdf' ? 'Share PDF' : 'Share text'}
          icon={Share}
          onPress={() => action.startAction('share')}
        />
        <Button
          grow
          variant="secondary"
          label="Save to files"
          icon={Download}
          onPress={() => action.startAction('save')}
        />
      </Row>
    </>
  );
}
