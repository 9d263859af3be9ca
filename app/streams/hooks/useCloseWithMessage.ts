import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { notifyError } from '@/utils/toast';

/** Removes the screen's own route, even from under a report, after a render with `isClosing`. */
export function useCloseWithMessage() {
  const navigation = useNavigation();
  const route = useRoute();
  const [message, setMessage] = useState<string>();

  useEffect(() => {
    if (message === undefined) return;
    notifyError(message);
    const target = navigation.getState()?.key;
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target });
  }, [message, navigation, route.key]);

  return { isClosing: message !== undefined, closeWithMessage: setMessage };
}
