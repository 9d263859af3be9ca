import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';

import { StreamCard } from '../components/StreamCard';
import { useLiveStreamList } from '../hooks/useLiveStreamList';

export function StreamListScreen() {
  const result = useLiveStreamList({});

  return (
    <Screen title="On air" dataUpdatedAt={result.updatedAt}>
      <PagedList
        result={result}
        keyExtractor={({ id }) => id}
        renderItem={(stream) => <StreamCard stream={stream} />}
        skeleton={<Skeleton height={220} />}
        empty={
          <EmptyState
            icon="video-wireless-outline"
            title="Nobody is live right now"
            message="Drivers' public streams appear here while they are on air."
            action={{ label: 'Check again', icon: 'refresh', onPress: () => void result.refresh() }}
          />
        }
      />
    </Screen>
  );
}
