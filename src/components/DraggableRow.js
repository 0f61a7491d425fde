import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { useStableCallback } from '../hooks/useStableCallback';

/**
 * Renders the memoized `Row` with `isDragged` and `onStartDrag`. The library's hooks change with a
 * row's index, and calling them here keeps that from rendering every later row again.
 */
export function DraggableRow({ Row, ...props }) {
  const startDrag = useStableCallback(useReorderableDrag());
  return <Row {...props} isDragged={useIsActive()} onStartDrag={startDrag} />;
}
