import { useNavigation } from '@react-navigation/native';

import type { StreamDetail } from '@/api/generated';
import { IconAction } from '@/components/IconAction';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function ReportStreamAction({ stream }: { stream: StreamDetail }) {
  const navigation = useNavigation();
  if (useCurrentUser().id === stream.host.id) return null;

  return (
    <IconAction
      icon="flag-outline"
      label="Report stream"
      onPress={() => navigation.navigate('Report', { targetType: 'stream', targetId: stream.id })}
    />
  );
}
