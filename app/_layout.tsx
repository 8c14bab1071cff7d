export { RootLayout as default } from '@/screens/Root';
export { RenderErrorScreen as ErrorBoundary } from '@/screens/Root/components/RenderErrorScreen';

/** A screen that a link or a notification opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
