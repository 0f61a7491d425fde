import { partition } from 'es-toolkit/array';
import { insertRows } from './insertRows';
import { compareByCompletion, compareByPosition } from './ordering';

export const COMPLETED_HEADER_ID = 'completedHeader';

/** Groups and sorts each held task as the version that it had before it was toggled. */
function applyHold(openTasks, completedTasks, heldTaskById) {
  const isHeld = (task) => heldTaskById.has(task.id);
  const getSortedVersion = (task) => heldTaskById.get(task.id) ?? task;
  const [heldOpenTasks, heldCompletedTasks] = partition(
    openTasks.concat(completedTasks).filter(isHeld),
    (task) => getSortedVersion(task).status === 'open',
  );
  const buildGroup = (tasks, heldTasks, compare) =>
    insertRows(
      tasks.filter((task) => !isHeld(task)),
      heldTasks,
      (first, second) => compare(getSortedVersion(first), getSortedVersion(second)),
    );
  return [
    buildGroup(openTasks, heldOpenTasks, compareByPosition),
    buildGroup(completedTasks, heldCompletedTasks, compareByCompletion),
  ];
}

/** Returns a list's `rows` as they are shown: open tasks, a header, then completed tasks. */
export function buildTaskListRows(openTasks, completedTasks, heldTaskById) {
  const [open, completed] =
    heldTaskById.size > 0
      ? applyHold(openTasks, completedTasks, heldTaskById)
      : [openTasks, completedTasks];
  const header = { id: COMPLETED_HEADER_ID, completedCount: completed.length };
  const rows = completed.length > 0 ? open.concat(header, completed) : open;
  return { rows, openRowCount: open.length };
}
