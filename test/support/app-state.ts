import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Makes the preset's AppState mock active, and returns a function that changes its state. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async function setAppState(state: AppStateStatus): Promise<void> {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach((listener) => listener(state)));
  };
}
