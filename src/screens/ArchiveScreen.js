import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { ArchivedTaskRow } from '../components/ArchivedTaskRow';
import { EmptyState } from '../components/EmptyState';
import { FirstPullState } from '../components/FirstPullState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { formatCount, formatNumber } from '../helpers/formatting';
import { searchTasks } from '../helpers/search';
import { useTheme } from '../hooks/contexts';
import { useListBottomPadding } from '../hooks/useLayout';
import { useArchive } from '../hooks/useRows';
import { useIsFirstPullPending } from '../hooks/useSyncStatus';

export function ArchiveScreen({ onBack }) {
  const { tw } = useTheme();
  const paddingBottom = useListBottomPadding();
  const isFirstPullPending = useIsFirstPullPending();
  const tasks = useArchive();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();
  const matches = useMemo(() => searchTasks(tasks, query), [tasks, query]);
  const renderRow = useCallback(
    ({ item }) => <ArchivedTaskRow task={item} query={query} />,
    [query],
  );

  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderEmptyState() {
    if (query) return <EmptyState icon="search-outline" message="No archived tasks match." />;
    if (isFirstPullPending) return <FirstPullState />;
    return (
      <EmptyState
        icon="archive-outline"
        title="Archive is empty."
        message="Tasks that you archive are kept here."
      />
    );
  }

  const totalCount = formatCount(tasks.length, 'task');
  return (
    <Screen
      title="Archive"
      subtitle={query ? `${formatNumber(matches.length)} of ${totalCount}` : totalCount}
      onBack={onBack}
    >
      <View style={tw`px-4 pb-2`}>
        <TextField
          role="searchbox"
          label="Search the archive"
          placeholder="Search"
          icon="search"
          iconColor="textMuted"
          value={typedQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailingControl={
            typedQuery !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                size={19}
                color="outline"
                onPress={() => setTypedQuery('')}
              />
            )
          }
          onChangeText={setTypedQuery}
        />
      </View>
      <FlatList
        ref={listRef}
        strictMode
        data={matches}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={3}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}
