import { useEffect, useEffectEvent } from 'react';

import { saveUser } from '../services/sessionStorage';
import { useCurrentUser, useUpdateUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';

/** Keeps the stored user current for offline launches, and the server's locale equal to the app's. */
export function useUserSync(): void {
  const user = useCurrentUser();
  const { language } = useLanguage();
  const isOnline = useIsOnline();
  const updateUser = useUpdateUser();

  useEffect(() => {
    void saveUser(user);
  }, [user]);

  // Not run when user.locale changes, or two devices in different languages would alternate it.
  const sendLocale = useEffectEvent(() => {
    if (user.locale !== language) {
      updateUser.mutate({ locale: language });
    }
  });

  useEffect(() => {
    if (isOnline) {
      sendLocale();
    }
  }, [isOnline, language]);
}
