import { router } from 'expo-router';

/** Goes back, or to Home when a link or a reload left no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
