import { use } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { FieldLockContext } from '@/components/FieldLock/FieldLockContext';

type PressableAreaProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a Pressable with the button role that dims while pressed. */
export function PressableArea({ style, disabled = false, ...pressableProps }: PressableAreaProps) {
  const isLocked = use(FieldLockContext);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isLocked || disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
