import {useEffect, type JSX} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {CrashScreen} from './src/components/CrashScreen';
import {
  AppStoresContext,
  useAppStores,
  useSetting,
} from './src/hooks/useAppStores';
import {ColorSchemeContext} from './src/hooks/useTheme';
import {AppNavigation} from './src/navigation/AppNavigation';
import type {AppStores} from './src/stores/appStores';

function ThemedApp(): JSX.Element {
  const {systemUi} = useAppStores().services;
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <ColorSchemeContext value={scheme}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppNavigation />
      </ErrorBoundary>
    </ColorSchemeContext>
  );
}

export function App({stores}: {stores: AppStores}): JSX.Element {
  // The splash screen stays until the stored appearance is known.
  const isLoaded = useStore(stores.settingsStore, state => state.isLoaded);
  return (
    <AppStoresContext value={stores}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>{isLoaded && <ThemedApp />}</SafeAreaProvider>
      </GestureHandlerRootView>
    </AppStoresContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
