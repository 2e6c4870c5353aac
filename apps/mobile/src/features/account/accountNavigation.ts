import { router } from 'expo-router';

const ADOPTION_OFFER_URL = '/settings/account?confirm=adoption';

// When another tab opens one of these screens, Settings must precede it in the stack, so that Back works.
const NAVIGATION_OPTIONS = { withAnchor: true };

export function openAccount(): void {
  router.navigate('/settings/account', NAVIGATION_OPTIONS);
}

export function openAdoptionOffer(): void {
  router.navigate(ADOPTION_OFFER_URL, NAVIGATION_OPTIONS);
}

export function openSignIn(): void {
  router.navigate('/settings/account/sign-in', NAVIGATION_OPTIONS);
}

/** Drive detail is above the tabs in the stack. Opening a tab's screen from there would mount a second set of tabs. */
export function closeDriveDetail(): void {
  if (router.canDismiss()) router.dismissAll();
}

/** Closes the sign-in forms. Account then offers to add the phone's unowned drives, if it has any. */
export function finishSignIn(): void {
  router.dismissTo(ADOPTION_OFFER_URL);
}
