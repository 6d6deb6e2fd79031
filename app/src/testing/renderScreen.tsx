import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { emptyUserStores } from '../stores/userStore';

const Stack = createNativeStackNavigator();

/** One screen on its own, with empty stores, for tests that count its renders. */
export async function renderScreen(component, params) {
  emptyUserStores();
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="Only"
          component={component}
          initialParams={params}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
  await act(async () => {});
}
