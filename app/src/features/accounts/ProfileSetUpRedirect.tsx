import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '../../services/hooks';
import { SIGN_IN_PATH } from '../auth/openSignIn';

const PROFILE_SET_UP_PATH = '/profile-setup';

/** Keeps profile set-up on top of the stack while the account has no nickname. */
export function ProfileSetUpRedirect(): null {
  const needsProfile = useAccount()?.nickname === null;
  const pathname = usePathname();

  useEffect(() => {
    if (!needsProfile || pathname === PROFILE_SET_UP_PATH) return;
    if (pathname === SIGN_IN_PATH) router.replace(PROFILE_SET_UP_PATH);
    else router.navigate(PROFILE_SET_UP_PATH);
  }, [needsProfile, pathname]);
  return null;
}
