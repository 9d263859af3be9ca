import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { notifyError } from '@/utils/toast';

/**
 * Once `shouldRemove` is true, shows `message` and removes the screen's own route, even from under
 * another screen. It waits for that render, in which the screen can unmount its `usePreventRemove`.
 */
export function useRouteRemoval(shouldRemove: boolean, message: string | undefined): void {
  const navigation = useNavigation();
  const route = useRoute();

  useEffect(() => {
    if (!shouldRemove) return;
    if (message) notifyError(message);
    const target = navigation.getState()?.key;
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target });
  }, [message, navigation, route.key, shouldRemove]);
}
