import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDeleteDraftJobMutation, type JobStatus, type OwnJob } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconAction } from '@/components/IconAction';
import { RequestSheet } from '@/components/RequestSheet';

import { CloseJobSheet } from './CloseJobSheet';

/** The "…" button of an employer's job, with the actions that its status allows. */
export function OwnJobMenu({ job }: { job: OwnJob }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'close' | 'delete'>();
  const [deleteDraftJob] = useDeleteDraftJobMutation();
  const jobId = job.id;
  const closeSheet = () => setOpenSheet(undefined);
  const openEditor = (mode?: 'duplicate' | 'reopen') =>
    navigation.navigate('JobEditor', { jobId, mode });

  const statusActions: Record<JobStatus, SheetAction> = {
    draft: {
      label: 'Delete draft',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
    open: {
      label: 'Close job',
      icon: 'lock-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('close'),
    },
    closed: {
      label: 'Reopen',
      icon: 'lock-open-variant-outline',
      onPress: () => openEditor('reopen'),
    },
  };
  const actions: SheetAction[] = [
    {
      label: job.status === 'draft' ? 'Preview' : 'View and share',
      icon: 'eye-outline',
      onPress: () => navigation.navigate('JobDetail', { jobId }),
    },
    { label: 'Edit', icon: 'pencil-outline', onPress: () => openEditor() },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => openEditor('duplicate') },
    statusActions[job.status],
  ];

  return (
    <>
      <IconAction
        icon="dots-horizontal"
        label={`Options for ${job.title}`}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={job.title}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'close' && <CloseJobSheet job={job} onClose={closeSheet} />}
      <RequestSheet
        isOpen={openSheet === 'delete'}
        title="Delete this draft?"
        message="You can't get it back."
        confirmLabel="Delete"
        sendRequest={() => deleteDraftJob({ jobId })}
        successMessage="Draft deleted"
        onClose={closeSheet}
      />
    </>
  );
}
