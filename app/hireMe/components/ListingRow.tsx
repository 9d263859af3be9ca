import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { HireMeCardListing } from '@/api/generated';

import { DriverCard } from './DriverCard';
import { DriverCardActions } from './DriverCardActions';
import { ShortlistStar } from './ShortlistStar';

/** A card of the Drivers tab. Memoized, so that a star re-renders only its own row. */
export const ListingRow = memo(function ListingRow({ listing }: { listing: HireMeCardListing }) {
  const navigation = useNavigation();
  const { driver, isShortlisted } = listing;

  return (
    <DriverCard
      driver={driver}
      listing={listing}
      onPress={() => navigation.navigate('DriverProfile', { userId: driver.id })}
      cornerAction={<ShortlistStar driver={driver} isShortlisted={isShortlisted} />}
      footer={<DriverCardActions driver={driver} canInvite />}
    />
  );
});
