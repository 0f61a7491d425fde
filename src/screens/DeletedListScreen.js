import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListPickerSheet } from '../components/ListPickerSheet';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { quoteText } from '../helpers/formatting';
import { isBlankText } from '../helpers/validation';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useDraft } from '../hooks/useQuickEntry';
import { useList } from '../hooks/useRows';
import { useWorkspace } from '../hooks/contexts';

/** Replaces a list that was deleted while open, and offers its draft to another list. */
export function DeletedListScreen({ router, listId, onBack }) {
  const { store } = useWorkspace();
  const openOverlay = useOpenOverlay();
  const list = useList(listId);
  const draft = useDraft(listId);

  function moveDraft(targetList) {
    router.openListForEntry(targetList.id, draft);
    store.setDraft(listId, '');
  }

  return (
    <Screen title={list?.name ?? 'Deleted list'} onBack={onBack}>
      <ScrollContent>
        {isBlankText(draft) ? (
          <EmptyState
            icon="trash-outline"
            title="This list was deleted"
            message="Tasks that you archived from it are still in your archive."
          >
            <Button label="Back to lists" onPress={() => router.closeList(listId)} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="trash-outline"
            title="This list was deleted"
            message={`You were typing ${quoteText(draft)}.`}
          >
            <Button
              label="Add it to another list"
              onPress={() =>
                openOverlay(ListPickerSheet, { title: 'Add to…', text: draft, onPick: moveDraft })
              }
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
