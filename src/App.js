import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ICON_FONT_ASSETS } from './components/Icon';
import { ThemeProvider } from './components/ThemeProvider';
import { ServicesContext, SessionContext } from './hooks/contexts';
import { RootNavigator } from './navigation/RootNavigator';
import { createSession } from './sync/session';
import { FONT_ASSETS } from './theme';

/** `services` holds every adapter to the device and the server; the entry point creates it. */
export default function App({ services }) {
  const [session] = useState(() => createSession(services));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });

  useEffect(() => {
    session.start();
    return () => void session.stop();
  }, [session]);

  // The list that was open may be what failed, so a restart begins at Lists.
  const forgetOpenList = () => session.device.update({ openListId: null });

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary onRestart={forgetOpenList}>
                <RootNavigator areFontsSettled={areFontsLoaded || fontError !== null} />
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </ServicesContext>
  );
}
