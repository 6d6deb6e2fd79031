import { AppRegistry } from 'react-native';
import { App } from '../../app/src/App';
import {
  currentLanguage,
  usePreferences,
} from '../../app/src/stores/preferences';
import { followBackButton } from './backButton';

function markLanguage() {
  document.documentElement.lang = currentLanguage();
}
markLanguage();
usePreferences.subscribe(markLanguage);
followBackButton();

AppRegistry.registerComponent('TopUp', () => App);
AppRegistry.runApplication('TopUp', {
  rootTag: document.getElementById('phone'),
});
