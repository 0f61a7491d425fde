import { LinearTransition } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { useDragToReorder } from '../hooks/useDragToReorder';
import { useListBottomPadding } from '../hooks/useLayout';

const ROW_TRANSITION = LinearTransition.duration(220);
const LIFTED_ROW_STYLE = { opacity: 1 };
const getRowKey = (row) => row.id;

/** A virtualized list of `rows` that a long press reorders. See `useDragToReorder` for `onDrop`. */
export function DraggableList({ rows, onDragStart, onDrop, contentContainerStyle, ...props }) {
  const dragProps = useDragToReorder({ rows, onDragStart, onDrop });
  const paddingBottom = useListBottomPadding();
  return (
    <ReorderableList
      shouldUpdateActiveItem
      // Memoizes `renderItem`, so that unchanged rows do not render again.
      strictMode
      keyExtractor={getRowKey}
      initialNumToRender={14}
      itemLayoutAnimation={ROW_TRANSITION}
      cellAnimations={LIFTED_ROW_STYLE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
      {...dragProps}
      {...props}
    />
  );
}
