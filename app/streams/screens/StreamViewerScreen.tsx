import { useNavigation } from '@react-navigation/native';

import { useGetStreamQuery, type StreamDetail } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { DarkTheme } from '@/components/DarkTheme';
import { EmptyState } from '@/components/EmptyState';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';

import { ReportStreamAction } from '../components/ReportStreamAction';
import { ViewerView } from '../components/ViewerView';
import { useStreamRoom } from '../hooks/useStreamRoom';

const notFound = {
  icon: 'video-off-outline',
  title: "This stream isn't available",
  message: 'It may be for drivers only, or it may have been removed.',
} as const;

export function StreamViewerScreen({ route }: ScreenProps<'StreamViewer'>) {
  const query = useGetStreamQuery(route.params, { refetchOnMountOrArgChange: true });
  const stream = getAccessibleData(query);

  return (
    <DarkTheme>
      {stream ? (
        <OpenStream key={stream.id} stream={stream} onRefetch={() => void query.refetch()} />
      ) : (
        <Screen title="Live stream" backIcon="close">
          <QueryView query={query} notFound={notFound} skeleton={<Skeleton height={420} />}>
            {() => null}
          </QueryView>
        </Screen>
      )}
    </DarkTheme>
  );
}

function OpenStream({ stream, onRefetch }: { stream: StreamDetail; onRefetch: () => void }) {
  const navigation = useNavigation();
  const room = useStreamRoom(stream);

  if (room.state.status !== 'ended') {
    return <ViewerView stream={stream} room={room} onPlaybackRetry={onRefetch} />;
  }
  return (
    <Screen
      title={stream.title}
      subtitle={stream.host.displayName}
      backIcon="close"
      actions={<ReportStreamAction stream={stream} />}
      isScrollable
    >
      <EmptyState
        icon="video-off-outline"
        title="This stream has ended"
        message="Streams aren't recorded, so there is no replay."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
