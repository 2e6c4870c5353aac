import { router } from 'expo-router';

const ADOPTION_OFFER_URL = '/settings/account?confirm=adoption';

// When another tab opens one of these screens, Settings must lie beneath it for Back.
const WITH_SETTINGS_BENEATH = { withAnchor: true };

export function openAccount(): void {
  router.navigate('/settings/account', WITH_SETTINGS_BENEATH);
}

export function openAdoptionOffer(): void {
  router.navigate(ADOPTION_OFFER_URL, WITH_SETTINGS_BENEATH);
}

export function openSignIn(): void {
  router.navigate('/settings/account/sign-in', WITH_SETTINGS_BENEATH);
}

/** Drive detail lies above the tabs. Opening a tab's screen from there would mount a second set of tabs. */
export function closeDriveDetail(): void {
  if (router.canDismiss()) router.dismissAll();
}

/** Closes the sign-in forms. Account then offers to add the phone's unowned drives, if it has any. */
export function finishSignIn(): void {
  router.dismissTo(ADOPTION_OFFER_URL);
}
