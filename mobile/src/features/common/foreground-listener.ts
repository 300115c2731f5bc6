import { AppState } from 'react-native';

/** Calls onForeground whenever the app becomes active. Returns the function that removes it. */
export function addForegroundListener(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') onForeground();
  });
  return () => subscription.remove();
}
