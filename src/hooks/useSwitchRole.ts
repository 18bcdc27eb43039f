import { useNavigation } from '@react-navigation/native';

import { useRole, type Role } from '../contexts/RoleContext';

/** Returns a function that changes the role and opens that role's first tab. */
export function useSwitchRole(): (role: Role) => void {
  const { setRole } = useRole();
  const navigation = useNavigation();

  return (role) => {
    setRole(role);
    // A tab navigator has no Home route, so the action bubbles up to the root stack.
    navigation.reset({ index: 0, routes: [{ name: 'Home' }] });
  };
}
