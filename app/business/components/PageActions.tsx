import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type BusinessPageDetail, useDeleteBusinessPageMutation } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconAction } from '@/components/IconAction';
import { RequestSheet } from '@/components/RequestSheet';
import { useShareLink } from '@/hooks/useShareLink';
import { isolateName } from '@/utils/names';

const deletionMessages = {
  last_page: 'This is your only page, so it has to stay. You can edit it instead.',
  page_has_open_jobs: 'Close the open jobs on this page first.',
};

/** The header actions of a business page. */
export function PageActions({ page, isOwn }: { page: BusinessPageDetail; isOwn: boolean }) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete'>();
  const [deletePage] = useDeleteBusinessPageMutation();

  const closeSheet = () => setOpenSheet(undefined);

  const sharePage = () =>
    shareLink({ url: page.shareUrl, message: `${isolateName(page.name)} on Highbeam` });

  const ownerActions: SheetAction[] = [
    {
      label: 'Edit page',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('PageEditor', { pageId: page.id }),
    },
    {
      label: 'Delete page',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];
  const visitorActions: SheetAction[] = [
    {
      label: 'Report this page',
      icon: 'flag-outline',
      onPress: () =>
        navigation.navigate('Report', { targetType: 'business_page', targetId: page.id }),
    },
  ];

  return (
    <>
      <IconAction icon="share-variant-outline" label="Share page" onPress={sharePage} />
      <IconAction
        icon="dots-horizontal"
        label="Page options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={isOwn ? ownerActions : visitorActions}
      />
      <RequestSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete ${isolateName(page.name)}?`}
        message="Its news, followers, past jobs and their applications go with it. You can't undo this."
        confirmLabel="Delete"
        sendRequest={() => deletePage({ pageId: page.id })}
        successMessage="Page deleted"
        messagesByCode={deletionMessages}
        onSuccess={() => navigation.goBack()}
      />
    </>
  );
}
