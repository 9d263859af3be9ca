import { useNavigation } from '@react-navigation/native';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { useDevice } from '@/device/DeviceContext';
import { useAppDispatch } from '@/store/hooks';
import { notifyError, notifySuccess } from '@/utils/toast';

import { useOpenLink } from '../hooks/useOpenLink';
import { splitLinks } from '../messageLinks';
import { messageDequeued } from '../outboxSlice';
import { isStored, type TimelineMessage } from '../timeline';

type MessageMenuProps = { message: TimelineMessage; peerId: string; onClose: () => void };

export function MessageMenu({ message, peerId, onClose }: MessageMenuProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clipboard } = useDevice();
  const openLink = useOpenLink();
  const actions: SheetAction[] = [];

  function copyBody() {
    clipboard.copyText(message.body).then(
      () => notifySuccess('Copied'),
      () => notifyError("We couldn't copy that."),
    );
  }

  if (message.body) actions.push({ label: 'Copy text', icon: 'content-copy', onPress: copyBody });
  // A screen reader reads a bubble as one element, and reaches its links only here.
  for (const [text, url] of new Map(splitLinks(message.body).map(({ text, url }) => [text, url]))) {
    if (!url) continue;
    actions.push({ label: `Open ${text}`, icon: 'open-in-new', onPress: () => openLink(url) });
  }
  if (isStored(message) && message.senderId === peerId) {
    actions.push({
      label: 'Report message',
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType: 'message', targetId: message.id }),
    });
  }
  if (!isStored(message) && message.errorCode) {
    actions.push({
      label: 'Delete unsent message',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => dispatch(messageDequeued(message.id)),
    });
  }

  return <ActionSheet isOpen={actions.length > 0} actions={actions} onClose={onClose} />;
}
