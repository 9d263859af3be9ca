import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { JobDetail } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconAction } from '@/components/IconAction';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useShareLink } from '@/hooks/useShareLink';
import { isolateName } from '@/utils/names';

/** Share, and for another user's job a menu with Report. */
export function JobHeaderActions({ job }: { job: JobDetail }) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const { role } = useCurrentUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (job.status === 'draft') return null;

  const shareToGroup: SheetAction = {
    label: 'Share to a group',
    icon: 'account-group-outline',
    onPress: () => navigation.navigate('ShareJobToGroup', { jobId: job.id }),
  };
  const report: SheetAction = {
    label: 'Report this job',
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => navigation.navigate('Report', { targetType: 'job', targetId: job.id }),
  };
  const message = `${isolateName(job.title)} at ${isolateName(job.business.name)}`;

  return (
    <>
      <IconAction
        icon="share-variant-outline"
        label="Share job"
        onPress={() => shareLink({ url: job.shareUrl, message })}
      />
      {!job.isOwn && (
        <IconAction
          icon="dots-horizontal"
          label="More options"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={role === 'driver' ? [shareToGroup, report] : [report]}
      />
    </>
  );
}
