import { router } from 'expo-router';

/** Goes back, or to the Dashboard when a link opened the screen without history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openItem(itemId: string): void {
  router.push(`/item/${itemId}`);
}
