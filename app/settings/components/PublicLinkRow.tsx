import { useState } from 'react';

import { useGetOwnProfileQuery } from '@/api/generated';
import { ShareSheet } from '@/app/profile/components/ShareSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';

/** Shows whether a driver's public link is on. Opening ShareSheet turns it on, so that asks first. */
export function PublicLinkRow() {
  const { data: profile } = useGetOwnProfileQuery();
  const [openSheet, setOpenSheet] = useState<'confirmation' | 'share'>();
  const isOn = Boolean(profile?.publicUrl);

  return (
    <>
      <ListRow
        title="Public profile link"
        icon="link-variant"
        value={profile && (isOn ? 'On' : 'Off')}
        isDisabled={!profile}
        onPress={() => setOpenSheet(isOn ? 'share' : 'confirmation')}
      />
      {openSheet === 'confirmation' && (
        <ConfirmSheet
          isOpen
          onClose={() => setOpenSheet(undefined)}
          title="Turn your link on?"
          message="Anyone you give it to can see your profile, without an account. You can turn it off at any time."
          confirmLabel="Turn on"
          requiresConnection
          onConfirm={() => setOpenSheet('share')}
        />
      )}
      {profile && openSheet === 'share' && (
        <ShareSheet profile={profile} onClose={() => setOpenSheet(undefined)} />
      )}
    </>
  );
}
