import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { defer } from 'rxjs';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { LoadingState, MessageState } from '../../ui/message-state.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useQuery } from '../common/use-query.ts';
import { createPreviewHtml, type ReportRequest } from './report-document.ts';

function PreviewError({ onRetry }: { onRetry: () => void }) {
  return (
    <MessageState
      icon={TriangleAlert}
      tone="warning"
      title="Could not show the preview"
      message="Try again, or choose a shorter period."
    >
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </MessageState>
  );
}

/** The caller must memoize request. */
export function ReportPreview({ request }: { request: ReportRequest }) {
  const { HtmlView } = useServices();
  const colors = useColors();
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const query = useQuery(useMemo(() => defer(() => createPreviewHtml(request)), [request]));

  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'error') return <PreviewError onRetry={query.retryQuery} />;
  if (hasViewFailed) return <PreviewError onRetry={() => setHasViewFailed(false)} />;
  return (
    <Column fill gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }}>
      <Column fill style={{ borderWidth: 1, borderColor: colors.border, overflow: 'hidden' }}>
        <HtmlView label="Report preview" html={query.data} onError={() => setHasViewFailed(true)} />
      </Column>
      {request.options.format === 'pdf' && (
        <Text variant="caption" color="textMuted" align="center">
          Pinch to zoom. The PDF is split into pages.
        </Text>
      )}
    </Column>
  );
}
