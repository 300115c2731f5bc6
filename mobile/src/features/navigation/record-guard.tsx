import { useEffect, useState, type ReactNode } from 'react';
import { NotFoundScreen } from './not-found-screen.tsx';

/** Longer than a write and the screen transition that follows it. */
const REMOVAL_DELAY_MS = 1000;

type RecordGuardProps<Value> = {
  record: Value | undefined;
  title: string;
  children: (record: Value) => ReactNode;
};

/**
 * Shows "not found" for a missing record. After a deletion it keeps the last version for a moment,
 * so that the screen that deleted it can close without a flash of "not found".
 */
export function RecordGuard<Value extends object>({
  record,
  title,
  children,
}: RecordGuardProps<Value>) {
  const [shownRecord, setShownRecord] = useState(record);
  if (record !== undefined && record !== shownRecord) setShownRecord(record);

  const isMissing = record === undefined;
  useEffect(() => {
    if (!isMissing) return;
    const timer = setTimeout(() => setShownRecord(undefined), REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMissing]);

  return shownRecord ? children(shownRecord) : <NotFoundScreen title={title} />;
}
