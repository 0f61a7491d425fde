import { makeMutable } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from './contexts';

const IDLE_STATE = { task: null, isOverSidebar: false, targetListId: null };

function containsPoint(view, { x, y }) {
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x >= left && x < right && y >= top && y < bottom;
}

/** Follows a task that is dragged from List detail over the lists in the tablet's sidebar. */
export function createTaskDragStore() {
  const state = createStore(() => IDLE_STATE);
  const rowViewByListId = new Map();
  let sidebarView = null;

  function findTargetListId(point, task) {
    const [listId] = [...rowViewByListId].find(([, view]) => containsPoint(view, point)) ?? [null];
    return listId === task.listId ? null : listId;
  }

  function moveDrag(point) {
    const { task } = state.getState();
    if (!task || !sidebarView) return;
    const isOverSidebar = containsPoint(sidebarView, point);
    const targetListId = isOverSidebar ? findTargetListId(point, task) : null;
    state.setState({ isOverSidebar, targetListId });
  }

  /** Returns the state of the drag as it ended. */
  function endDrag() {
    const finalState = state.getState();
    state.setState(IDLE_STATE);
    return finalState;
  }

  return {
    state,
    // The pointer's window coordinates, for the preview that follows it on the UI thread.
    pointer: makeMutable({ x: 0, y: 0 }),
    startDrag: (task) => state.setState({ task }),
    moveDrag,
    endDrag,
    setSidebarView(view) {
      sidebarView = view;
    },
    setRowView(listId, view) {
      if (view) rowViewByListId.set(listId, view);
      else rowViewByListId.delete(listId);
    },
  };
}

export function useIsDropTarget(listId) {
  return useStore(useWorkspace().taskDrag.state, (state) => state.targetListId === listId);
}

export function useIsOverSidebar(taskId) {
  const { state } = useWorkspace().taskDrag;
  return useStore(state, ({ isOverSidebar, task }) => isOverSidebar && task.id === taskId);
}

export function useTaskOverSidebar() {
  const { state } = useWorkspace().taskDrag;
  return useStore(state, ({ isOverSidebar, task }) => (isOverSidebar ? task : null));
}
