import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** From iOS 26 a swipe anywhere on a screen goes back by default, which competes with charts and sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A native stack whose screens draw their own header. */
export function StackLayout(): ReactNode {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
