import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { startCrashReports } from './src/services/crashReports';

startCrashReports();
AppRegistry.registerComponent(name, () => App);
