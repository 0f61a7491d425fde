import { createStore, useStore } from 'zustand';
import { useWorkspace } from './contexts';

/** Holds the open sheets and dialogs outside the screens, so that they outlive a layout change. */
export function createOverlayStore() {
  const state = createStore(() => ({ stack: [] }));
  let overlayCount = 0;

  /** Shows `<Component {...props} onClose />` above everything else. */
  function openOverlay(Component, props) {
    overlayCount += 1;
    const key = overlayCount;
    const onClose = () =>
      state.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.key !== key) }));
    state.setState(({ stack }) => ({ stack: [...stack, { key, Component, props, onClose }] }));
  }

  return { state, openOverlay };
}

export const useOpenOverlay = () => useWorkspace().overlays.openOverlay;

export const useOverlayStack = () => useStore(useWorkspace().overlays.state, ({ stack }) => stack);
