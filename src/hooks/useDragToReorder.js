import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useWorkspace } from './contexts';
import { useHaptics } from './useHaptics';
import { useIsSplitView } from './useLayout';
import { useStableCallback } from './useStableCallback';

// Later than Touchable's long press, so that scrolling and swiping win an ordinary touch.
const PAN_DELAY_MS = 320;
const LONG_DRAG_ROW_COUNT = 8;

// The number of screens that stay mounted. A dragged row must stay so while the list scrolls away.
const WINDOW_SIZE = 4;
const LONG_DRAG_WINDOW_SIZE = 41;

/**
 * Returns the drag props of a ReorderableList of `rows`. `onDrop(row, previousRows, isCancelled)`
 * receives the rows that precede the drop position.
 */
export function useDragToReorder({ rows, onDragStart, onDrop }) {
  const haptics = useHaptics();
  const isSplitView = useIsSplitView();
  const { pointer, moveDrag } = useWorkspace().taskDrag;
  // The library tracks a drag by index, so a remote change waits until the drop.
  const [frozenRows, setFrozenRows] = useState(null);
  const [isLongDrag, setIsLongDrag] = useState(false);
  const [dropCount, setDropCount] = useState(0);
  const startIndex = useSharedValue(0);
  const isReleased = useSharedValue(false);
  const data = frozenRows ?? rows;

  const startDrag = useStableCallback((index) => {
    haptics.playDragStart();
    setFrozenRows(rows);
    onDragStart?.(rows[index]);
  });

  const finishDrag = useStableCallback(({ from, to }) => {
    const previousRows = data.filter((_, index) => index !== from).slice(0, to);
    onDrop(data[from], previousRows, !isReleased.get());
    setFrozenRows(null);
    setIsLongDrag(false);
    // Displaced rows return only when they render again, also if the drop changed nothing.
    if (from !== to) setDropCount((count) => count + 1);
  });

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(PAN_DELAY_MS)
        .onTouchesUp(() => {
          'worklet';
          isReleased.set(true);
        })
        .onChange(({ absoluteX, absoluteY }) => {
          'worklet';
          if (!isSplitView) return;
          pointer.set({ x: absoluteX, y: absoluteY });
          scheduleOnRN(moveDrag, { x: absoluteX, y: absoluteY });
        }),
    [isSplitView, isReleased, pointer, moveDrag],
  );

  const handleDragStart = useCallback(
    ({ index }) => {
      'worklet';
      startIndex.set(index);
      isReleased.set(false);
      scheduleOnRN(startDrag, index);
    },
    [startIndex, isReleased, startDrag],
  );

  const handleIndexChange = useCallback(
    ({ index }) => {
      'worklet';
      const distance = Math.abs(index - startIndex.get());
      if (distance === LONG_DRAG_ROW_COUNT) scheduleOnRN(setIsLongDrag, true);
    },
    [startIndex],
  );

  // The library calls `onReorder`, after its animation, only if the index changed.
  const handleDragEnd = useCallback(
    ({ from, to }) => {
      'worklet';
      if (from === to) scheduleOnRN(finishDrag, { from, to });
    },
    [finishDrag],
  );

  return {
    data,
    extraData: dropCount,
    windowSize: isLongDrag ? LONG_DRAG_WINDOW_SIZE : WINDOW_SIZE,
    panGesture,
    onDragStart: handleDragStart,
    onIndexChange: handleIndexChange,
    onDragEnd: handleDragEnd,
    onReorder: finishDrag,
  };
}
