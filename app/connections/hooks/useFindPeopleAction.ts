import { useNavigation } from '@react-navigation/native';

import type { ButtonAction } from '@/components/Button';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Returns the way in which the current role finds people to connect with. */
export function useFindPeopleAction(): ButtonAction {
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return role === 'driver'
    ? { label: 'Find drivers', onPress: () => navigation.navigate('FindDrivers') }
    : {
        label: 'Browse drivers',
        onPress: () => navigation.navigate('Home', { screen: 'Drivers' }, { pop: true }),
      };
}
