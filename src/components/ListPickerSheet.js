import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { isolateDirection } from '../helpers/formatting';
import { useTheme } from '../hooks/contexts';
import { useSheetBottomPadding } from '../hooks/useLayout';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useLists } from '../hooks/useRows';
import { useSheet } from '../hooks/useSheet';
import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';
import { ListNameSheet } from './ListNameSheet';
import { ListPickerRow } from './ListPickerRow';
import { ListTile } from './ListTile';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/**
 * Chooses a list for `text`. `onPick(list)` returns a message if it was refused, and the sheet then
 * stays open. "New list" is offered unless the text is in `currentListId` and other lists exist.
 */
export function ListPickerSheet({ title, text, currentListId, onPick, onClose }) {
  const { tw } = useTheme();
  const paddingBottom = useSheetBottomPadding();
  const openOverlay = useOpenOverlay();
  const sheet = useSheet(onClose);
  const [errorMessage, setErrorMessage] = useState(null);
  const lists = useLists().filter((list) => list.id !== currentListId);

  useEffect(() => Keyboard.dismiss(), []);

  function pickList(list) {
    const refusalMessage = onPick(list);
    if (refusalMessage) setErrorMessage(refusalMessage);
    else sheet.close();
  }

  const header = (
    <View style={tw`bg-surface px-5 pb-2 pt-1`}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {text !== '' && (
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {isolateDirection(text)}
        </AppText>
      )}
      <ErrorMessage message={errorMessage} style={tw`px-0`} />
      {lists.length === 0 && (
        <AppText variant="note" color="textMuted" style={tw`pt-4`}>
          {currentListId ? 'You have no other lists yet.' : 'You have no lists yet.'}
        </AppText>
      )}
      {(!currentListId || lists.length === 0) && (
        <Touchable
          style={tw`-mb-2 mt-2 flex-row items-center gap-3 py-2`}
          onPress={() => openOverlay(ListNameSheet, { onCreated: pickList })}
        >
          <ListTile icon="add" />
          <AppText variant="bodyStrong" color="accent">
            New list
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <Sheet controller={sheet} label={title}>
      <BottomSheetFlatList
        data={lists}
        initialNumToRender={16}
        ListHeaderComponent={header}
        stickyHeaderIndices={[0]}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => <ListPickerRow list={item} onPress={() => pickList(item)} />}
      />
    </Sheet>
  );
}
