import { selectionAsync } from 'expo-haptics';

import type { Toggle } from '@/store/createToggle';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Returns the value to show for `id`, and a function that inverts it. */
export function useToggle(
  toggle: Toggle,
  id: string,
  storedValue: boolean,
): [isOn: boolean, invertValue: () => void] {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => toggle.selectPendingValue(state, id)) ?? storedValue;

  function invertValue() {
    void selectionAsync();
    void dispatch(toggle.setValue({ id, isOn: !isOn }));
  }

  return [isOn, invertValue];
}
