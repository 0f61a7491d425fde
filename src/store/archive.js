import { insertRows } from '../helpers/insertRows';
import { compareByArchival } from '../helpers/ordering';
import { toArchivedOrphan } from '../helpers/taskTransitions';

/** Returns what Archive shows, newest first: the archived tasks and the orphans. */
export function getArchive(store) {
  const orphans = store
    .getOrphanTasks()
    .map((task) => toArchivedOrphan(task, store.getList(task.listId)));
  return insertRows(store.getArchivedTasks(), orphans, compareByArchival);
}
