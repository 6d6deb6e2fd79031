import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import {
  currentLanguage,
  usePreferences,
} from '../../app/src/stores/preferences';
import { followBackButton } from './backButton';

function markLanguage() {
  document.documentElement.lang = currentLanguage();
}

export function runInPage(Root: ComponentType): void {
  markLanguage();
  usePreferences.subscribe(markLanguage);
  followBackButton();
  AppRegistry.registerComponent('TopUp', () => Root);
  AppRegistry.runApplication('TopUp', {
    rootTag: document.getElementById('phone'),
  });
}
