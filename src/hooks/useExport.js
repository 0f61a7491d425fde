import { format } from 'date-fns/format';
import { formatMarkdownExport } from '../helpers/markdownExport';
import { getArchive } from '../store/archive';
import { useServices, useWorkspace } from './contexts';

/** Returns a function that shares every list and the archive as one Markdown file. */
export function useExport() {
  const { store, snackbar } = useWorkspace();
  const { sharing, clock } = useServices();

  return function exportEverything() {
    const exportedAt = clock.now();
    const lists = store.getLists().map(({ id, name }) => ({ name, tasks: store.getTasks(id) }));
    const content = formatMarkdownExport({ lists, archivedTasks: getArchive(store), exportedAt });
    sharing
      .shareFile({ fileName: `Nextmost-${format(exportedAt, 'yyyy-MM-dd')}.md`, content })
      .catch(() => snackbar.showNotice('The export couldn’t be saved. Please try again.'));
  };
}
