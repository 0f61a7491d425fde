import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { quoteText } from '../helpers/formatting';
import { useWorkspace } from './contexts';

const MAX_SCROLL_ROW_COUNT = 60;
const SCROLL_INTERVAL_MS = 100;
const MAX_SCROLL_ATTEMPTS = 20;
const SNACKBAR_CLEARANCE = 80;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 95 };

/**
 * Returns `revealTask`, which scrolls a new task into view or, if it is far away, confirms it in the
 * snackbar, and the `listProps` that the list needs for that.
 */
export function useScrollToTask(rows) {
  const { store, snackbar } = useWorkspace();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const visibleItems = useRef([]);
  const [targetId, setTargetId] = useState(null);

  // Rows have no fixed height, so the list can reach a row only by measuring those before it.
  useEffect(() => {
    const index = targetId === null ? -1 : rows.findIndex((row) => row.id === targetId);
    if (index === -1) return;
    let attemptCount = 0;
    function scrollToTarget() {
      attemptCount += 1;
      const isVisible = visibleItems.current.some(({ key }) => key === targetId);
      if (isVisible || attemptCount > MAX_SCROLL_ATTEMPTS) return setTargetId(null);
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 1,
        viewOffset: -SNACKBAR_CLEARANCE,
        animated: !isMotionReduced,
      });
    }
    const timer = setInterval(scrollToTarget, SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetId, rows, isMotionReduced]);

  const revealTask = useCallback(
    (task) => {
      const index = store.getOpenTaskCount(task.listId) - 1;
      const distance = Math.abs(index - (visibleItems.current.at(-1)?.index ?? 0));
      if (distance <= MAX_SCROLL_ROW_COUNT) setTargetId(task.id);
      else snackbar.showNotice(`Added ${quoteText(task.text)}`);
    },
    [store, snackbar],
  );

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    visibleItems.current = viewableItems;
  }, []);

  const listProps = {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged,
    onScrollBeginDrag: () => setTargetId(null),
    onScrollToIndexFailed: ({ averageItemLength, index }) =>
      listRef.current.scrollToOffset({ offset: averageItemLength * index, animated: false }),
  };
  return { revealTask, listProps };
}
