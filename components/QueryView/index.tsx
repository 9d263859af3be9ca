import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { isProblem } from '@/api/problem';
import { SkeletonGroup } from '@/components/CardSkeleton';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { LoadFailure, LoadFailureNotice } from '@/components/LoadFailure';
import { ScrollContent } from '@/components/ScrollContent';

/** The fields of an RTK Query hook's result that QueryView reads. */
type QueryState<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** Defaults to three CardSkeletons. */
  skeleton?: ReactNode;
  /** Overrides the state for a resource that is missing or that the user may not see. */
  notFound?: Partial<EmptyStateProps>;
  /** Set to false when the children scroll by themselves, as a list or form does. */
  isScrollable?: boolean;
};

/** The body of a Screen that shows one query: its data with pull to refresh, or why there is none. */
export function QueryView<Data>({
  query,
  children,
  skeleton,
  notFound,
  isScrollable = true,
}: QueryViewProps<Data>) {
  const { currentData: data, error, isFetching } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  // Checked before the cached data, which is obsolete once the server denies the resource.
  if (isAccessError(error)) {
    return (
      <ScrollContent>
        <NotFoundState {...notFound} />
      </ScrollContent>
    );
  }

  if (data === undefined) {
    return (
      <ScrollContent>
        {error && !isFetching ? (
          <LoadFailure error={error} onRetry={refreshQuery} />
        ) : (
          <SkeletonGroup count={skeleton ? 1 : 3}>{skeleton}</SkeletonGroup>
        )}
      </ScrollContent>
    );
  }

  if (!isScrollable) return children(data);

  return (
    <ScrollContent onRefresh={refreshQuery} isRefreshing={isRefreshing}>
      {error ? <LoadFailureNotice message="Couldn't refresh this." onRetry={refreshQuery} /> : null}
      {children(data)}
    </ScrollContent>
  );
}

/** The data that QueryView shows for `query`, for the header and footer around it. */
export function getAccessibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isAccessError(query.error) ? undefined : query.currentData;
}

/** Whether the resource is missing or the user may not see it. */
export function isAccessError(error: unknown): boolean {
  return isProblem(error) && (error.status === 403 || error.status === 404);
}

function NotFoundState(props: Partial<EmptyStateProps>) {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="sign-direction-remove"
      title="This isn't available"
      message="It may have been removed, or you may not have access to it."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      {...props}
    />
  );
}
