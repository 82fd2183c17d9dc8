import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import Screen from '../../components/Screen';
import Toast from '../../components/Toast';
import {WRITE_ERROR_MESSAGE} from '../../components/WriteErrorBanner';
import {useAppStore} from '../../hooks/appContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {fontAssets, useColors} from '../../theme';
import LoadErrorScreen from './LoadErrorScreen';
import RecoveryScreen from './RecoveryScreen';

SplashScreen.preventAutoHideAsync();

const createNavigationTheme = ({
  background,
  border,
  danger,
  primary,
  surface,
  text,
}) => ({
  ...DefaultTheme,
  colors: {
    background,
    border,
    primary,
    text,
    card: surface,
    notification: danger,
  },
});

/** Shows its children once the fonts and the stored data have loaded. */
const AppShell = ({children}) => {
  const colors = useColors();
  const navigationTheme = useMemo(
    () => createNavigationTheme(colors),
    [colors],
  );
  const loadStatus = useAppStore(state => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);
  const hasWriteError = useAppStore(state => state.hasWriteError);
  useAnnouncement(hasWriteError && WRITE_ERROR_MESSAGE);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return <Screen />;
  }

  return (
    <>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        {loadStatus === 'ready' ? (
          <NavigationContainer theme={navigationTheme}>
            {children}
          </NavigationContainer>
        ) : (
          <LoadErrorScreen loadStatus={loadStatus} />
        )}
        <Toast />
      </ErrorBoundary>
    </>
  );
};

export default AppShell;
