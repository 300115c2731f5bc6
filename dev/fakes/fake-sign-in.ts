import type { DevControls } from './dev-controls.ts';

/** Stands in for Google's account chooser. The dev server accepts a subject as its ID token. */
export function createFakeIdTokenRequester(controls: DevControls) {
  return () => Promise.resolve(controls.getState().signInSubject ?? undefined);
}
