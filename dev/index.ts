import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createServices } from '@/lib/services/createServices';
import { registerApp } from '@/registerApp';

import { createBrowserServices } from './browser/createBrowserServices';
import { preventScrollingDuringDrag } from './browser/gridDragging';
import { listenForLinks } from './browser/links';
import { installPolyfills } from './browser/polyfills';

if (Platform.OS !== 'web') {
  registerApp(createServices());
} else if (maybeCompleteAuthSession().type !== 'success') {
  // The consent popup only reports its result: a second window cannot open the database.
  installPolyfills();
  preventScrollingDuringDrag();
  listenForLinks();
  registerApp(createBrowserServices());
}
