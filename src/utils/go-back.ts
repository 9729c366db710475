import { router } from 'expo-router';

/** Goes back, or to the Feed when a deep link opened the screen without history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
