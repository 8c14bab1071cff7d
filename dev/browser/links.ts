import { router } from 'expo-router';

import { OPEN_LINK_EVENT } from './previewState';

/** A phone delivers a link to the running app, whereas a browser would restart the app for it. */
export function listenForLinks(): void {
  window.addEventListener(OPEN_LINK_EVENT, (event) => {
    router.navigate((event as CustomEvent<string>).detail);
  });
}
