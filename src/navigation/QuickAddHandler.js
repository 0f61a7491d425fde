import { useEffect } from 'react';
import { ListPickerSheet } from '../components/ListPickerSheet';
import { findListByName } from '../helpers/listName';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useLists } from '../hooks/useRows';
import { useIsFirstPullRunning } from '../hooks/useSyncStatus';

/** Fills the quick-entry field of the list that `request` names, or asks for a list. */
export function QuickAddHandler({ request, router, onHandled }) {
  const openOverlay = useOpenOverlay();
  const list = findListByName(useLists(), request.listName);
  // After a first sign-in, the list may not have arrived yet.
  const isListAwaited = useIsFirstPullRunning() && !list;

  useEffect(() => {
    if (isListAwaited) return;
    const fillList = ({ id }) => router.openListForEntry(id, request.text);
    if (list) fillList(list);
    else openOverlay(ListPickerSheet, { title: 'Add to…', text: request.text, onPick: fillList });
    onHandled();
  }, [isListAwaited, list, request, router, openOverlay, onHandled]);

  return null;
}
