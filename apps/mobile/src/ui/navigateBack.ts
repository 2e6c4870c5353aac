import { router } from 'expo-router';

/** A screen that was opened by a deep link has no history, so it returns to the dashboard. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
