import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isRoleAllowed } from '@/app/navigation/access';
import { useRouteTable } from '@/app/navigation/routeTable';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSignOut } from '@/hooks/useSignOut';

import { AccountCard } from '../components/AccountCard';
import { type Tile, TileGrid } from '../components/TileGrid';

/** Returns a tile for each screen that declares a `moreTile` and allows the user's role. */
function useScreenTiles(): Tile[] {
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return useRouteTable()
    .screens.filter((screen) => isRoleAllowed(screen, role))
    .flatMap(({ name, moreTile }) => (moreTile ? [{ ...moreTile, name }] : []))
    .sort((a, b) => a.order - b.order)
    .map(({ name, label, icon }) => ({
      label,
      icon,
      onPress: () => navigation.dispatch(CommonActions.navigate(name)),
    }));
}

export function MoreScreen() {
  const navigation = useNavigation();
  const screenTiles = useScreenTiles();
  const signOut = useSignOut();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const signOutTile: Tile = {
    label: 'Sign out',
    icon: 'logout',
    onPress: () => setIsSignOutOpen(true),
  };

  return (
    <Screen title="More" actions={<NotificationBell />} isScrollable>
      <AccountCard />
      <TileGrid tiles={[...screenTiles, signOutTile]} />
      <Button
        label="Delete account"
        variant="text"
        color="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
        title="Sign out?"
        message="Everything saved for offline use is removed from this phone. You'll need a new code to sign in again."
        confirmLabel="Yes, sign out"
        isDestructive
        onConfirm={signOut}
      />
    </Screen>
  );
}
