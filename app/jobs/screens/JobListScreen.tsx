import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import { textLimits } from '@/api/generatedLimits';
import { JobCard } from '@/app/jobs/components/JobCard';
import { useJobList } from '@/app/jobs/jobLists';
import { createJobFilter, emptyCriteria } from '@/app/jobs/search/criteria';
import { FilterBar } from '@/app/jobs/search/FilterBar';
import { ResultBar } from '@/app/jobs/search/ResultBar';
import { criteriaChanged, selectJobSearch, sortChanged } from '@/app/jobs/search/searchSlice';
import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { DebouncedSearchBar } from '@/components/DebouncedSearchBar';
import { EmptyState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { IconAction } from '@/components/IconAction';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createTextSchema } from '@/utils/validation';

const querySchema = createTextSchema(textLimits.JobFilter.query);

export function JobListScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { criteria, sort } = useAppSelector(selectJobSearch);
  const queryError = querySchema.safeParse(criteria.query).error?.issues[0]?.message;
  const filter = createJobFilter(criteria);
  const result = useJobList(queryError ? skipToken : { ...filter, sort });

  const header = (
    <>
      <DebouncedSearchBar
        placeholder="Job title or company"
        query={criteria.query}
        onSearch={(query) => dispatch(criteriaChanged({ query }))}
      />
      {queryError && <FieldError message={queryError} />}
      <FilterBar criteria={criteria} onChange={(change) => dispatch(criteriaChanged(change))} />
      <ResultBar
        totalCount={result.firstPage && (result.firstPage.totalCount ?? 0)}
        criteria={criteria}
        sort={sort}
        onSortChange={(value) => dispatch(sortChanged(value))}
      />
    </>
  );

  const empty =
    Object.keys(filter).length > 0 ? (
      <EmptyState
        icon="briefcase-search-outline"
        title="No jobs match these filters."
        message="Try a wider search, or set an alert to hear when one is posted."
        action={{
          label: 'Clear filters',
          onPress: () => dispatch(criteriaChanged(emptyCriteria)),
        }}
      />
    ) : (
      <EmptyState
        icon="briefcase-outline"
        title="No open jobs yet"
        message="Set an alert to hear when the first one is posted."
      />
    );

  return (
    <Screen
      title="Jobs"
      leading={<AccountButton />}
      actions={
        <>
          <IconAction
            icon="bookmark-outline"
            label="Saved jobs"
            onPress={() => navigation.navigate('SavedJobs')}
          />
          <NotificationBell />
        </>
      }
      dataLabel="jobs"
      dataUpdatedAt={result.updatedAt}
    >
      <PagedList
        result={queryError ? { ...result, firstPage: { items: [] } } : result}
        renderItem={(job) => <JobCard job={job} />}
        keyExtractor={(job) => job.id}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
