import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import type { WellForm } from './well-form-values.ts';

const LINKED_FIELDS = ['pumpIntakeM', 'pumpRatedFlowM3h'] as const;
/** The keyboard can scroll the field into view only after the screen transition. */
const FOCUS_DELAY_MS = 500;

/** Focuses the field that the route's `field` parameter names. */
export function useLinkedFieldFocus({ setFocus }: WellForm) {
  const params = useLocalSearchParams<{ field?: string }>();
  const field = LINKED_FIELDS.find((name) => name === params.field);
  useEffect(() => {
    if (field === undefined) return;
    const timer = setTimeout(() => setFocus(field), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [field, setFocus]);
}
