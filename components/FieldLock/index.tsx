import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldLockContext } from './FieldLockContext';

type FieldLockProps = {
  isLocked: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Dims and disables its fields while `isLocked`, as during a save. */
export function FieldLock({ isLocked, children, style }: FieldLockProps) {
  return (
    // Flattening the unlocked view would move its native children at each change of `isLocked`.
    <View collapsable={false} style={[style, isLocked && styles.locked]}>
      <FieldLockContext value={isLocked}>{children}</FieldLockContext>
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
