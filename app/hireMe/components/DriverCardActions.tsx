import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import type { ThemeColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type DriverCardActionsProps = { driver: UserSummary; canInvite: boolean; children?: ReactNode };

/** The footer of a DriverCard: Invite, then any other buttons. */
export function DriverCardActions({ driver, canInvite, children }: DriverCardActionsProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { id: driverId, displayName: driverName } = driver;

  return (
    <View style={styles.actions}>
      {canInvite && (
        <Button
          label="Invite to apply"
          accessibilityLabel={`Invite ${driverName} to apply`}
          icon="email-fast-outline"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('InviteDriver', { driverId, driverName })}
        />
      )}
      {children}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      marginTop: spacing.xs,
      marginBottom: -spacing.card,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
