import { router } from 'expo-router';

export const SIGN_IN_PATH = '/sign-in';

/** Opens sign-in on top of the current screen, which stays mounted and is returned to. */
export function openSignIn(): void {
  router.navigate(SIGN_IN_PATH);
}
