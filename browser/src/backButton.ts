import { navigationRef } from '../../app/src/navigation/navigationRef';

const INSIDE_APP = 'inside-app';

const canGoBack = () => navigationRef.isReady() && navigationRef.canGoBack();

/** One spare history entry is enough, as it is put back after each use. */
function keepSpareEntry(): void {
  if (canGoBack() && history.state !== INSIDE_APP)
    history.pushState(INSIDE_APP, '');
}

/** Makes the browser's Back act as a phone's does, instead of leaving the app. */
export function followBackButton(): void {
  navigationRef.addListener('state', keepSpareEntry);
  addEventListener('popstate', () => {
    if (canGoBack()) navigationRef.goBack();
    keepSpareEntry();
  });
}
