import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen() {
  const navigation = useNavigation();

  return (
    <Screen title="Not found" isScrollable>
      <EmptyState
        icon="sign-direction-remove"
        title="We can't open that link"
        message="It may be mistyped or out of date."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
