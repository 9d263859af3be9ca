import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { ShortlistedDriver } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PagedList, type PagedResult } from '@/components/PagedList';

import { DriverCard } from './DriverCard';
import { DriverCardActions } from './DriverCardActions';
import { ShortlistNoteSheet } from './ShortlistNoteSheet';
import { ShortlistStar } from './ShortlistStar';

type ShortlistViewProps = {
  result: PagedResult<ShortlistedDriver>;
  header: ReactNode;
  onBrowse: () => void;
};

export function ShortlistView({ result, header, onBrowse }: ShortlistViewProps) {
  const navigation = useNavigation();
  const [editedEntry, setEditedEntry] = useState<ShortlistedDriver>();

  function renderEntry(entry: ShortlistedDriver) {
    const { driver, listing, note, canViewProfile } = entry;
    const openProfile = () => navigation.navigate('DriverProfile', { userId: driver.id });
    const noteLabel = note ? 'Edit note' : 'Add note';

    return (
      <DriverCard
        driver={driver}
        listing={listing}
        onPress={canViewProfile ? openProfile : undefined}
        cornerAction={<ShortlistStar driver={driver} isShortlisted />}
        footer={
          <>
            {note ? <Notice tone="neutral" icon="lock-outline" message={note} /> : null}
            <DriverCardActions driver={driver} canInvite={canViewProfile}>
              <Button
                label={noteLabel}
                accessibilityLabel={`${noteLabel} on ${driver.displayName}`}
                icon="note-edit-outline"
                variant="text"
                size="small"
                onPress={() => setEditedEntry(entry)}
              />
            </DriverCardActions>
          </>
        }
      />
    );
  }

  return (
    <>
      <PagedList
        result={result}
        header={header}
        renderItem={renderEntry}
        keyExtractor={({ driver }) => driver.id}
        empty={
          <EmptyState
            icon="star-outline"
            title="Your shortlist is empty"
            message="Tap the star on a driver to keep them here. They aren't told."
            action={{ label: 'Browse drivers', onPress: onBrowse }}
          />
        }
      />
      {editedEntry && (
        <ShortlistNoteSheet entry={editedEntry} onClose={() => setEditedEntry(undefined)} />
      )}
    </>
  );
}
