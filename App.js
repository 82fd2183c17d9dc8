import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import RouteGuard from './src/components/RouteGuard';
import {createControllers} from './src/controllers/createControllers';
import {AutoplayScreen} from './src/features/autoplay';
import {DocumentScreen} from './src/features/documents';
import {FavoritesScreen} from './src/features/favorites';
import {FullScreenCardScreen} from './src/features/full-screen-card';
import {HomeScreen} from './src/features/home';
import {ItemDetailScreen} from './src/features/item-detail';
import {ItemListScreen} from './src/features/item-list';
import {OnboardingScreen} from './src/features/onboarding';
import {DownloadOfferSheet, PaywallScreen} from './src/features/paywall';
import {PracticeScreen, QuizScreen} from './src/features/practice';
import {ReviewScreen} from './src/features/review';
import {SearchScreen} from './src/features/search';
import {SettingsScreen, VoiceScreen} from './src/features/settings';
import {AppShell} from './src/features/shell';
import {SoundsScreen} from './src/features/sounds';
import {AppContext} from './src/hooks/appContext';
import {useSetting} from './src/hooks/useSetting';
import {createAppStore} from './src/store/createAppStore';
import {ThemeProvider} from './src/theme';

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({route, children}) => (
  <RouteGuard route={route}>{children}</RouteGuard>
);

const Routes = () => {
  const [isOnboarded] = useSetting('onboarded');
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Home' : 'Onboarding'}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // The iOS back gesture starts only at the left edge, so it cannot conflict with a swipe.
        fullScreenGestureEnabled: false,
      }}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="ItemList" component={ItemListScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="Sounds" component={SoundsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Voice" component={VoiceScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
        }}>
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Autoplay" component={AutoplayScreen} />
        <Stack.Screen name="FullScreenCard" component={FullScreenCardScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

const App = ({services}) => {
  const recorder = services.useRecorder();
  const context = useMemo(() => {
    const store = createAppStore();
    return {store, controllers: createControllers({services, recorder, store})};
  }, [recorder, services]);

  useEffect(() => context.controllers.lifecycle.startApp(), [context]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={context}>
          <ThemeProvider>
            <AppShell>
              <Routes />
              <DownloadOfferSheet />
            </AppShell>
          </ThemeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
