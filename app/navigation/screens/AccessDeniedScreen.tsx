import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import type { ScreenProps } from '../types';

export function AccessDenied({ message }: { message: string }) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return (
    <Screen title="Not available" isScrollable>
      <EmptyState
        icon="lock-outline"
        title={message}
        message={`You're signed in with ${role === 'driver' ? 'a driver' : 'an employer'} account.`}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

export function AccessDeniedScreen({ route }: ScreenProps<'AccessDenied'>) {
  return <AccessDenied message={route.params.message} />;
}
