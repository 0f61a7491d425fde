import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { ArchivedTaskList } from '../components/ArchivedTaskList';
import { EmptyState } from '../components/EmptyState';
import { FirstPullState } from '../components/FirstPullState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { formatCount, formatNumber } from '../helpers/formatting';
import { searchTasks } from '../helpers/search';
import { useTheme } from '../hooks/contexts';
import { useArchive } from '../hooks/useRows';
import { useIsFirstPullPending } from '../hooks/useSyncStatus';

export function ArchiveScreen({ onBack }) {
  const { tw } = useTheme();
  const isFirstPullPending = useIsFirstPullPending();
  const tasks = useArchive();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();
  const matches = useMemo(() => searchTasks(tasks, query), [tasks, query]);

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
      <ArchivedTaskList tasks={matches} query={query} emptyState={renderEmptyState()} />
    </Screen>
  );
}
