import { partition } from 'es-toolkit/array';
import { compareByCompletion, compareByPosition } from './ordering';

export const COMPLETED_HEADER_ID = 'completedHeader';

/** Groups and sorts each held task as the version that it had before it was toggled. */
function applyHold(tasks, heldTaskById) {
  const getSortedVersion = (task) => heldTaskById.get(task.id) ?? task;
  const sortTasks = (group, compare) =>
    group.sort((first, second) => compare(getSortedVersion(first), getSortedVersion(second)));
  const [open, completed] = partition(tasks, (task) => getSortedVersion(task).status === 'open');
  return [sortTasks(open, compareByPosition), sortTasks(completed, compareByCompletion)];
}

/** Returns a list's `rows` as they are shown: open tasks, a header, then completed tasks. */
export function buildTaskListRows(openTasks, completedTasks, heldTaskById) {
  const [open, completed] =
    heldTaskById.size > 0
      ? applyHold(openTasks.concat(completedTasks), heldTaskById)
      : [openTasks, completedTasks];
  const header = { id: COMPLETED_HEADER_ID, completedCount: completed.length };
  const rows = completed.length > 0 ? open.concat(header, completed) : open;
  return { rows, openRowCount: open.length };
}
