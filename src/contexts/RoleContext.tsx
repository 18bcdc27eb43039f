import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { getAccountStorageKey } from '../services/accountStorage';
import { useRequiredContext } from './useRequiredContext';

export type Role = 'client' | 'provider';

interface RolePreference {
  role: Role;
  /** Screens use useSwitchRole, which also opens the role's first tab. */
  setRole: (role: Role) => void;
}

const RoleContext = createContext<RolePreference | null>(null);

export function RoleProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { id, isProvider } = useCurrentUser();
  const storageKey = getAccountStorageKey(id, 'role');
  const [role, setRole] = useState<Role | null>(isProvider ? null : 'client');

  useEffect(() => {
    if (role === null) {
      void AsyncStorage.getItem(storageKey)
        .catch(() => null)
        .then((storedRole) => setRole(storedRole === 'client' ? 'client' : 'provider'));
    } else {
      void AsyncStorage.setItem(storageKey, role);
    }
  }, [role, storageKey]);

  const preference = useMemo(() => role && { role, setRole }, [role]);

  return preference && <RoleContext value={preference}>{children}</RoleContext>;
}

export function useRole(): RolePreference {
  return useRequiredContext(RoleContext, 'RoleContext');
}
