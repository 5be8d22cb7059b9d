import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary, FeedbackProvider } from '@/components/ui';
import { AdaptersContext, type DeviceAdapters } from '@/device';
import { SessionGate } from '@/navigation/SessionGate';
import { createAppStore, flushAutomaticBackup, startApp, stopApp, syncNow } from '@/store';
import { colors, paperTheme } from '@/theme';

export function App({ adapters }: { adapters: DeviceAdapters }) {
  const [store] = useState(() => createAppStore(adapters));

  useEffect(() => {
    void store.dispatch(startApp());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void store.dispatch(syncNow());
      if (appState === 'background') void store.dispatch(flushAutomaticBackup());
    });
    return () => {
      subscription.remove();
      void store.dispatch(stopApp());
    };
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <Provider store={store}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="dark" />
              <ErrorBoundary>
                <FeedbackProvider>
                  <SessionGate />
                </FeedbackProvider>
              </ErrorBoundary>
            </PaperProvider>
          </Provider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
