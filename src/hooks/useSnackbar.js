import { createStore, useStore } from 'zustand';
import { useWorkspace } from './contexts';

/** Holds the one visible notice, `{ message, onUndo }`, and the height that it occupies. */
export function createSnackbarStore() {
  const state = createStore(() => ({ notice: null, height: 0 }));
  return {
    state,
    showNotice: (message, onUndo) => state.setState({ notice: { message, onUndo } }),
    hideNotice: () => state.setState({ notice: null }),
    setHeight: (height) => state.setState({ height }),
  };
}

export function useNotice() {
  return useStore(useWorkspace().snackbar.state, (state) => state.notice);
}

export function useSnackbarHeight() {
  return useStore(useWorkspace().snackbar.state, (state) => (state.notice ? state.height : 0));
}
