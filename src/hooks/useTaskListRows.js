import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { quoteText } from '../helpers/formatting';
import { buildTaskListRows } from '../helpers/taskListRows';
import { completeTask, reopenTask } from '../store/actions/tasks';
import { useWorkspace } from './contexts';
import { useCommands } from './useCommands';
import { useHaptics } from './useHaptics';
import { useCompletedTasks, useOpenTasks } from './useRows';

const HOLD_DURATION_MS = 600;
const NO_HELD_TASKS = new Map();

/**
 * Returns a list's rows and `toggleTask`. A toggle is saved at once, but its row is held at its
 * index until toggling has paused, so that no row moves under a finger.
 */
export function useTaskListRows(listId) {
  const { store } = useWorkspace();
  const { offerUndo } = useCommands();
  const haptics = useHaptics();
  const openTasks = useOpenTasks(listId);
  const completedTasks = useCompletedTasks(listId);
  const [heldTaskById, setHeldTaskById] = useState(NO_HELD_TASKS);
  const heldToggles = useRef(new Map());

  useEffect(() => {
    if (heldTaskById.size === 0) return;
    const timer = setTimeout(() => {
      heldToggles.current.clear();
      setHeldTaskById(NO_HELD_TASKS);
    }, HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [heldTaskById]);

  const toggleTask = useCallback(
    (taskId) => {
      const task = store.getTask(taskId);
      const heldToggle = heldToggles.current.get(taskId);
      haptics.playTick();
      if (heldToggle && heldToggle.task.status !== task.status) {
        heldToggle.undo();
      } else {
        const [toggle, verb] =
          task.status === 'open' ? [completeTask, 'Completed'] : [reopenTask, 'Unchecked'];
        const undo = offerUndo(toggle(store, taskId), `${verb} ${quoteText(task.text)}`);
        heldToggles.current.set(taskId, { task, undo });
      }
      setHeldTaskById(new Map([...heldToggles.current].map(([id, held]) => [id, held.task])));
    },
    [store, offerUndo, haptics],
  );

  const { rows, openRowCount } = useMemo(
    () => buildTaskListRows(openTasks, completedTasks, heldTaskById),
    [openTasks, completedTasks, heldTaskById],
  );
  return { rows, openRowCount, toggleTask };
}
