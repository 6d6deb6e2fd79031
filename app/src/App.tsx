import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CodeScreen } from './components/CodeScreen';
import { ErrorBoundary } from './components/common';
import { HomeScreen } from './components/HomeScreen';
import { NewProfileScreen } from './components/NewProfileScreen';
import { SignInScreen } from './components/SignInScreen';
import { useBackgroundSync } from './hooks/useBackgroundSync';
import { useStartUp } from './hooks/useStartUp';
import type { Routes } from './navigation/routes';
import { useSession } from './stores/session';
import { colors } from './theme';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
} as const;

function Screens() {
  const stage = useSession((state) => state.stage);
  if (stage === 'starting') return null;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {stage === 'signedOut' && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </Stack.Group>
        )}
        {stage === 'needsProfile' && (
          <Stack.Screen name="NewProfile" component={NewProfileScreen} />
        )}
        {stage === 'signedIn' && (
          <Stack.Group>
            <Stack.Screen name="Home" component={HomeScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** A component of its own, so that starting or stopping a poll re-renders no screen. */
function BackgroundSync() {
  useBackgroundSync();
  return null;
}

export function App() {
  useStartUp();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <BackgroundSync />
        <ErrorBoundary>
          <Screens />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
