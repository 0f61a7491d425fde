import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useListBottomPadding } from '../hooks/useLayout';
import { ArchivedTaskRow } from './ArchivedTaskRow';

// The number of screens that stay mounted. A keystroke renders them all, so a search mounts only
// the visible one until it is scrolled.
const WINDOW_SIZE = 5;
const SEARCH_WINDOW_SIZE = 1;

// Keys by index let the next keystroke reuse the mounted rows for other tasks.
const getRowKey = (_task, index) => String(index);

/** Shows the archived `tasks` that match `query`, from the top whenever `query` changes. */
export function ArchivedTaskList({ tasks, query, emptyState }) {
  const paddingBottom = useListBottomPadding();
  const listRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const renderRow = useCallback(
    ({ item }) => <ArchivedTaskRow task={item} query={query} />,
    [query],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      strictMode
      data={tasks}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      initialNumToRender={8}
      windowSize={query && !isScrolled ? SEARCH_WINDOW_SIZE : WINDOW_SIZE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={emptyState}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
    />
  );
}
