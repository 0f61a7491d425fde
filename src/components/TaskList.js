import { useCallback } from 'react';
import { getRowsBeforeShift } from '../helpers/reorderActions';
import { COMPLETED_HEADER_ID } from '../helpers/taskListRows';
import { useWorkspace } from '../hooks/contexts';
import { useCommands } from '../hooks/useCommands';
import { useScrollToTask } from '../hooks/useScrollToTask';
import { useStableCallback } from '../hooks/useStableCallback';
import { useIsFirstPullRunning } from '../hooks/useSyncStatus';
import { useTaskListRows } from '../hooks/useTaskListRows';
import { CompletedHeader } from './CompletedHeader';
import { DraggableList } from './DraggableList';
import { DraggableRow } from './DraggableRow';
import { EmptyState } from './EmptyState';
import { FirstPullState } from './FirstPullState';
import { QuickEntry } from './QuickEntry';
import { TaskRow } from './TaskRow';

/** A list's quick-entry field above its open and completed tasks. */
export function TaskList({ list, focusRequestId }) {
  const { taskDrag } = useWorkspace();
  const commands = useCommands();
  const isFirstPullRunning = useIsFirstPullRunning();
  const { rows, openRowCount, toggleTask } = useTaskListRows(list.id);
  const { revealTask, listProps } = useScrollToTask(rows);

  // A row that was just ticked is still shown among the open tasks.
  function reorderTask(task, previousRows) {
    commands.reorderTask(task, previousRows.findLast((row) => row.status === 'open')?.id ?? null);
  }

  function dropTask(task, previousRows, isCancelled) {
    const { isOverSidebar, targetListId } = taskDrag.endDrag();
    if (!isOverSidebar) reorderTask(task, previousRows);
    else if (targetListId && !isCancelled) commands.moveTask(task, targetListId);
  }

  const shiftTask = useStableCallback((task, offset) =>
    reorderTask(task, getRowsBeforeShift(rows, task, offset)),
  );
  const archiveCompletedTasks = useStableCallback(() => commands.archiveCompletedTasks(list));

  const renderRow = useCallback(
    ({ item }) =>
      item.id === COMPLETED_HEADER_ID ? (
        <CompletedHeader completedCount={item.completedCount} onArchive={archiveCompletedTasks} />
      ) : (
        <DraggableRow Row={TaskRow} task={item} onToggle={toggleTask} onShift={shiftTask} />
      ),
    [archiveCompletedTasks, toggleTask, shiftTask],
  );

  const emptyState = isFirstPullRunning ? (
    <FirstPullState />
  ) : (
    <EmptyState icon="leaf-outline" message="Nothing here. Add your first task above." />
  );

  return (
    <>
      <QuickEntry listId={list.id} focusRequestId={focusRequestId} onTaskAdded={revealTask} />
      <DraggableList
        testID="task-list"
        rows={rows}
        reorderableItemCount={openRowCount}
        renderItem={renderRow}
        ListEmptyComponent={emptyState}
        onDragStart={taskDrag.startDrag}
        onDrop={dropTask}
        {...listProps}
      />
    </>
  );
}
