import type { ServiceEvent } from '@well/domain/records';
import { describeCleaningEffect, SERVICE_EVENT_LABELS } from '@well/domain/text';
import type { CleaningEffect } from '@well/domain/yield';
import { useRouter } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { useServices } from '../../platform/services-context.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { LogRow } from './log-row.tsx';

export function ServiceEventRow({
  event,
  cleaningEffect,
}: {
  event: ServiceEvent;
  cleaningEffect: CleaningEffect;
}) {
  const router = useRouter();
  const formatter = useFormatter();
  return (
    <LogRow
      recordId={event.id}
      icon={Wrench}
      title={SERVICE_EVENT_LABELS[event.kind]}
      description={formatter.formatRecentDate(event.occurredAt, useServices().getCurrentTime())}
      result={describeCleaningEffect(cleaningEffect, formatter)}
      note={event.note}
      onPress={() => router.navigate(`/wells/${event.wellId}/service-events/${event.id}`)}
    />
  );
}
