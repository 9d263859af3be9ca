import { api, useGetBusinessPageQuery } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';

import { FollowButton } from '../components/FollowButton';
import { NewsPostCard } from '../components/NewsPostCard';
import { OpenJobsSection } from '../components/OpenJobsSection';
import { PageActions } from '../components/PageActions';
import { PageOverview } from '../components/PageOverview';
import { useNewsList } from '../hooks/useNewsList';

export function BusinessPageScreen({ route, navigation }: ScreenProps<'BusinessPage'>) {
  const { pageId } = route.params;
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const query = useGetBusinessPageQuery({ pageId });
  const news = useNewsList({ pageId });
  const page = getAccessibleData(query);
  const isOwn = page?.owner.id === user.id;

  function refreshPage() {
    // The page and its jobs both provide this tag.
    dispatch(api.util.invalidateTags(['Job']));
    news.refresh();
  }

  function renderFooter() {
    if (page && user.role === 'driver') return <FollowButton page={page} />;
    if (!isOwn) return undefined;
    return (
      <Button
        label="Post news"
        icon="plus"
        onPress={() => navigation.navigate('NewsEditor', { pageId })}
        requiresConnection
      />
    );
  }

  return (
    <Screen
      title={isOwn ? 'Your page' : 'Business'}
      dataUpdatedAt={query.fulfilledTimeStamp}
      dataLabel="this page"
      actions={page && <PageActions page={page} isOwn={isOwn} />}
      footer={renderFooter()}
    >
      <QueryView
        query={query}
        isScrollable={false}
        notFound={{ title: "This page isn't available" }}
      >
        {(loadedPage) => (
          <PagedList
            result={{ ...news, refresh: refreshPage }}
            renderItem={(post) => <NewsPostCard post={post} context={isOwn ? 'ownPage' : 'page'} />}
            keyExtractor={({ id }) => id}
            header={
              <>
                <PageOverview page={loadedPage} />
                <OpenJobsSection page={loadedPage} isOwn={isOwn} />
                <Section title="News" />
              </>
            }
            empty={
              <AppText color="textSecondary">
                {isOwn
                  ? "No news yet. What you post here reaches your followers' Feeds."
                  : 'No news yet.'}
              </AppText>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
