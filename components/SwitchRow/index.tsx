import { use } from 'react';
import { StyleSheet, Switch } from 'react-native';

import type { IconName } from '@/components/Icon';
import { FieldLockContext } from '@/components/FieldLock/FieldLockContext';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const isLocked = use(FieldLockContext);

  return (
    <ListRow
      {...rowProps}
      style={styles.row}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isLocked || rowProps.isDisabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.inputBorder, true: colors.primaryFill }}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
