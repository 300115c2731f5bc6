import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True on a small phone, and when large text leaves room for as few lines. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
