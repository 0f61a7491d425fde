import { compareByArchival } from '../helpers/ordering';
import { toArchivedOrphan } from '../helpers/taskTransitions';

/** Returns what Archive shows, newest first: the archived tasks and the orphans. */
export function getArchive(store) {
  const orphans = store
    .getOrphanTasks()
    .map((task) => toArchivedOrphan(task, store.getList(task.listId)));
  const archivedTasks = store.getArchivedTasks();
  return orphans.length > 0 ? archivedTasks.concat(orphans).sort(compareByArchival) : archivedTasks;
}
