// Only the root view is used, and in a browser it has no gestures to route.
export { View as GestureHandlerRootView } from 'react-native';
