import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { appendToDraft } from '../helpers/quickAddLink';

/** Returns the `router` that screens navigate with, and the `navigationRef` for its container. */
export function createRouter(store) {
  const navigationRef = createNavigationContainerRef();
  let focusRequestCount = 0;

  /** Makes `name` the only screen above Home. A screen that is already shown keeps its state. */
  function showScreen(name, params) {
    const state = navigationRef.getRootState();
    const [homeRoute, currentRoute] = state.routes;
    const isShown = currentRoute?.name === name && currentRoute.params?.listId === params?.listId;
    const routes = [homeRoute, isShown ? { ...currentRoute, params } : { name, params }];
    navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
  }

  const router = {
    openList: (listId) => showScreen('ListDetail', { listId }),
    openArchive: () => showScreen('Archive'),
    openSettings: () => showScreen('Settings'),
    /** Opens Settings so that Back returns to the current screen. */
    pushSettings: () => navigationRef.navigate('Settings'),

    /** Opens the list with its quick-entry field focused, and `text` added to the field. */
    openListForEntry(listId, text = '') {
      if (text) store.setDraft(listId, appendToDraft(store.getDraft(listId), text));
      focusRequestCount += 1;
      showScreen('ListDetail', { listId, focusRequestId: focusRequestCount });
    },

    closeList(listId) {
      if (navigationRef.getCurrentRoute().params?.listId === listId) navigationRef.goBack();
    },
  };
  return { navigationRef, router };
}
