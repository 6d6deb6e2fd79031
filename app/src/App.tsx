import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountDeletedScreen } from './components/AccountDeletedScreen';
import { BatchScreen } from './components/BatchScreen';
import { BillInquiryScreen } from './components/BillInquiryScreen';
import { ChangePinScreen } from './components/ChangePinScreen';
import { CodeScreen } from './components/CodeScreen';
import { ConfirmScreen } from './components/ConfirmScreen';
import { DayCloseScreen } from './components/DayCloseScreen';
import { DeleteAccountScreen } from './components/DeleteAccountScreen';
import { DepositScreen } from './components/DepositScreen';
import { DepositsScreen } from './components/DepositsScreen';
import { ForgotPinScreen } from './components/ForgotPinScreen';
import { HistoryScreen } from './components/HistoryScreen';
import { HomeScreen } from './components/HomeScreen';
import { NewProfileScreen } from './components/NewProfileScreen';
import { PricesScreen } from './components/PricesScreen';
import { ProductsScreen } from './components/ProductsScreen';
import { ProfileScreen } from './components/ProfileScreen';
import { ReceiptScreen } from './components/ReceiptScreen';
import { ShopScreen } from './components/ShopScreen';
import { SignInScreen } from './components/SignInScreen';
import { StatementScreen } from './components/StatementScreen';
import { StatusScreen } from './components/StatusScreen';
import { TopUpScreen } from './components/TopUpScreen';
import { UnpaidScreen } from './components/UnpaidScreen';
import { ErrorBoundary } from './components/common';
import { VoucherActivationScreen } from './components/VoucherActivationScreen';
import { VoucherSerialsScreen } from './components/VoucherSerialsScreen';
import { WatchlistScreen } from './components/WatchlistScreen';
import { useBackgroundSync } from './hooks/useBackgroundSync';
import { useFarewell } from './hooks/useFarewell';
import { useSessionStage } from './hooks/useSessionStage';
import { useSessionSync } from './hooks/useSessionSync';
import { useStartUp } from './hooks/useStartUp';
import { navigationRef } from './navigation/navigationRef';
import type { Routes } from './navigation/routes';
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
  const { stage } = useSessionStage();
  const hasFarewell = useFarewell().farewell !== null;
  if (stage === 'starting') return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {stage === 'signedOut' && hasFarewell && (
          <Stack.Screen
            name="AccountDeleted"
            component={AccountDeletedScreen}
          />
        )}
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
            <Stack.Screen name="Products" component={ProductsScreen} />
            <Stack.Screen name="BillInquiry" component={BillInquiryScreen} />
            <Stack.Screen name="Confirm" component={ConfirmScreen} />
            <Stack.Screen name="Status" component={StatusScreen} />
            <Stack.Screen name="Watchlist" component={WatchlistScreen} />
            <Stack.Screen name="TopUp" component={TopUpScreen} />
            <Stack.Screen name="Deposit" component={DepositScreen} />
            <Stack.Screen name="Deposits" component={DepositsScreen} />
            <Stack.Screen name="Statement" component={StatementScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen name="Prices" component={PricesScreen} />
            <Stack.Screen name="Unpaid" component={UnpaidScreen} />
            <Stack.Screen name="DayClose" component={DayCloseScreen} />
            <Stack.Screen name="Shop" component={ShopScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="ChangePin" component={ChangePinScreen} />
            <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
            <Stack.Screen
              name="VoucherActivation"
              component={VoucherActivationScreen}
            />
            <Stack.Screen
              name="VoucherSerials"
              component={VoucherSerialsScreen}
            />
            <Stack.Screen name="Batch" component={BatchScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** A component of its own, so that starting or stopping a poll re-renders no screen. */
function BackgroundSync() {
  useBackgroundSync();
  useSessionSync();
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
