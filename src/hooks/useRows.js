import { useMemo } from 'react';
import { sumBy } from 'es-toolkit/math';
import { useStore } from 'zustand';
import { getArchive } from '../store/archive';
import { useWorkspace } from './contexts';

/** Re-renders only when `query(store)` returns another value, so `query` must not allocate one. */
function useStoreQuery(query) {
  const { store } = useWorkspace();
  return useStore(store.state, () => query(store));
}

export const useLists = () => useStoreQuery((store) => store.getLists());

/** Returns the list even if it is deleted, and undefined once it is purged. */
export const useList = (listId) => useStoreQuery((store) => store.getList(listId));

export const useOpenTasks = (listId) => useStoreQuery((store) => store.getOpenTasks(listId));

export const useCompletedTasks = (listId) =>
  useStoreQuery((store) => store.getCompletedTasks(listId));

export const usePendingCount = (listId) => useStoreQuery((store) => store.getOpenTaskCount(listId));

export const useCompletedCount = (listId) =>
  useStoreQuery((store) => store.getCompletedTaskCount(listId));

/** Returns the list's next task, or the reason why it has none. */
export const useListSummary = (listId) =>
  useStoreQuery((store) => {
    const nextTask = store.getOpenTasks(listId)[0];
    if (nextTask) return nextTask.text;
    if (store.getSyncState().lastPulledAt === null) return 'Loading…';
    return store.getCompletedTaskCount(listId) > 0 ? 'All done' : 'No tasks';
  });

export const useTotalPendingCount = () =>
  useStoreQuery((store) => sumBy(store.getLists(), (list) => store.getOpenTaskCount(list.id)));

export const useUnsentChangeCount = () => useStoreQuery((store) => store.getPendingChangeCount());

export function useArchive() {
  const { store } = useWorkspace();
  const revision = useStore(store.state, (state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` identifies the store's rows.
  return useMemo(() => getArchive(store), [store, revision]);
}
