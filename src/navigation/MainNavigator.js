import { useState } from 'react';
import { View } from 'react-native';
import { DraggedTaskPreview } from '../components/DraggedTaskPreview';
import { OverlayHost } from '../components/OverlayHost';
import { Snackbar } from '../components/Snackbar';
import { isLiveRow } from '../helpers/rows';
import { useSession, useTheme, useWorkspace } from '../hooks/contexts';
import { useIsSplitView } from '../hooks/useLayout';
import { ArchiveScreen } from '../screens/ArchiveScreen';
import { ListDetailScreen } from '../screens/ListDetailScreen';
import { ListsScreen } from '../screens/ListsScreen';
import { NoSelectionScreen } from '../screens/NoSelectionScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { LAYOUT } from '../theme';
import { QuickAddHandler } from './QuickAddHandler';
import { createRouter } from './router';
import { Stack, StackContainer } from './StackContainer';

/** A cold start returns to the list that was open, with Lists behind it. */
function getInitialState(store, device) {
  const { openListId } = device.state.getState();
  const listRoutes = isLiveRow(store.getList(openListId))
    ? [{ name: 'ListDetail', params: { listId: openListId } }]
    : [];
  return { routes: [{ name: 'Home' }, ...listRoutes] };
}

/**
 * The signed-in screens. The stack is the whole window on a phone and the right pane of the split
 * view. It stays mounted when the layout changes, so a rotation keeps the screen and its focus.
 */
export function MainNavigator({ quickAdd }) {
  const { tw } = useTheme();
  const { store } = useWorkspace();
  const { device } = useSession();
  const isSplitView = useIsSplitView();
  const [{ navigationRef, router }] = useState(() => createRouter(store));
  const [initialState] = useState(() => getInitialState(store, device));
  const [currentRoute, setCurrentRoute] = useState(null);

  function trackRoute() {
    const route = navigationRef.getCurrentRoute();
    setCurrentRoute(route);
    device.update({ openListId: route.params?.listId ?? null });
  }

  const getBackHandler = (navigation) => (isSplitView ? undefined : navigation.goBack);

  return (
    <OverlayHost>
      <View style={tw`flex-1 flex-row`}>
        {isSplitView && (
          <View style={[tw`border-r border-divider`, { width: LAYOUT.sidebarWidth }]}>
            <ListsScreen
              router={router}
              selectedListId={currentRoute?.params?.listId}
              isArchiveSelected={currentRoute?.name === 'Archive'}
            />
          </View>
        )}
        <View style={tw`flex-1`}>
          <StackContainer
            ref={navigationRef}
            initialState={initialState}
            isAnimated={!isSplitView}
            onReady={trackRoute}
            onStateChange={trackRoute}
          >
            <Stack.Screen name="Home">
              {() => (isSplitView ? <NoSelectionScreen /> : <ListsScreen router={router} />)}
            </Stack.Screen>
            <Stack.Screen name="ListDetail">
              {({ route, navigation }) => (
                <ListDetailScreen
                  {...route.params}
                  router={router}
                  onBack={getBackHandler(navigation)}
                />
              )}
            </Stack.Screen>
            <Stack.Screen name="Archive">
              {({ navigation }) => <ArchiveScreen onBack={getBackHandler(navigation)} />}
            </Stack.Screen>
            <Stack.Screen name="Settings">
              {({ navigation }) => <SettingsScreen onBack={getBackHandler(navigation)} />}
            </Stack.Screen>
          </StackContainer>
          <Snackbar />
        </View>
      </View>
      <DraggedTaskPreview />
      {currentRoute && quickAdd.request && (
        <QuickAddHandler
          request={quickAdd.request}
          router={router}
          onHandled={quickAdd.clearRequest}
        />
      )}
    </OverlayHost>
  );
}
