import { skipToken } from '@reduxjs/toolkit/query';

import { useGetJobQuery, useListCountriesQuery, useListOwnPagesQuery } from '@/api/generated';
import { JobForm } from '@/app/jobs/editor/JobForm';
import { createBlankValues, createValuesFromJob } from '@/app/jobs/editor/jobFormValues';
import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';

const actionsByStatus = { draft: 'publish', open: 'saveOpen', closed: 'saveClosed' } as const;

export function JobEditorScreen({ navigation, route }: ScreenProps<'JobEditor'>) {
  const { jobId, pageId, mode } = route.params ?? {};
  const pagesQuery = useListOwnPagesQuery();
  const countriesQuery = useListCountriesQuery();
  const jobQuery = useFreshResult(useGetJobQuery(jobId ? { jobId } : skipToken, freshQueryOptions));
  const pages = pagesQuery.data?.items;
  const countries = countriesQuery.data?.items;
  const job = jobQuery.currentData;
  const title = jobId && mode !== 'duplicate' ? 'Edit job' : 'New job';

  if (!pages || !countries || (jobId && !job)) {
    const pendingQuery = [pagesQuery, countriesQuery].find(({ data }) => !data) ?? jobQuery;
    return (
      <Screen title={title} backIcon="close">
        <QueryView<unknown> query={pendingQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  const formProps = { title, pages, countries };
  if (job) {
    const defaultValues = createValuesFromJob(job, mode !== undefined);
    return mode === 'duplicate' ? (
      <JobForm {...formProps} action="publish" defaultValues={defaultValues} />
    ) : (
      <JobForm
        {...formProps}
        jobId={job.id}
        action={mode ?? actionsByStatus[job.status]}
        defaultValues={defaultValues}
      />
    );
  }

  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  if (page) {
    return (
      <JobForm {...formProps} action="publish" defaultValues={createBlankValues(page, countries)} />
    );
  }
  return (
    <Screen title={title} backIcon="close" isScrollable>
      <EmptyState
        icon="domain"
        title="Create a business page first"
        message="Every job is posted by one of your pages."
        action={{
          label: 'Go to Pages',
          onPress: () => navigation.popTo('Home', { screen: 'Pages' }),
        }}
      />
    </Screen>
  );
}
