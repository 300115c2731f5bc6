import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Position } from './chart-targets.ts';

/** A touch that first moves this far sideways selects; one that first moves vertically scrolls. */
const TOUCH_SLOP = 8;

type SelectionGesturesProps = {
  testID: string;
  onSelect: (position: Position) => void;
  children: ReactNode;
};

/** Reports the position of a tap or a horizontal drag, and leaves vertical drags to the ScrollView. */
export function SelectionGestures({ testID, onSelect, children }: SelectionGesturesProps) {
  const pan = usePanGesture({
    testID: `${testID}-pan`,
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onActivate: onSelect,
    onUpdate: onSelect,
  });
  const tap = useTapGesture({
    testID: `${testID}-tap`,
    runOnJS: true,
    maxDistance: TOUCH_SLOP,
    onActivate: onSelect,
  });
  const gesture = useCompetingGestures(pan, tap);
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
