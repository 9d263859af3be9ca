import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobAlertList } from '@/app/jobs/components/JobAlertList';
import { JobCard } from '@/app/jobs/components/JobCard';
import { useSavedJobList } from '@/app/jobs/jobLists';
import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { createOptions } from '@/constants/labels';
import { spacing } from '@/constants/spacing';

const sectionOptions = createOptions({ jobs: 'Jobs', alerts: 'Alerts' });

export function SavedJobsScreen({ navigation }: ScreenProps<'SavedJobs'>) {
  const [section, setSection] = useState<'jobs' | 'alerts'>('jobs');
  const result = useSavedJobList({});

  return (
    <Screen title="Saved jobs" dataLabel="jobs" dataUpdatedAt={result.updatedAt}>
      <View style={styles.sections}>
        <SegmentedControl options={sectionOptions} value={section} onChange={setSection} />
      </View>
      {section === 'alerts' ? (
        <JobAlertList />
      ) : (
        <PagedList
          result={result}
          renderItem={(job) => <JobCard job={job} />}
          keyExtractor={(job) => job.id}
          empty={
            <EmptyState
              icon="bookmark-outline"
              title="No saved jobs yet"
              message="Tap the bookmark on a job to keep it here for later."
              action={{
                label: 'Browse jobs',
                onPress: () => navigation.popTo('Home', { screen: 'Jobs' }),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.page, paddingTop: spacing.lg },
});
