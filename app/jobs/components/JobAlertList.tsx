import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDeleteJobAlertMutation, useListJobAlertsQuery, type JobAlert } from '@/api/generated';
import { describeCriteria, getAlertCriteria } from '@/app/jobs/search/criteria';
import { criteriaChanged } from '@/app/jobs/search/searchSlice';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconAction } from '@/components/IconAction';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { RequestSheet } from '@/components/RequestSheet';
import { spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';

export function JobAlertList() {
  const navigation = useNavigation();
  const query = useListJobAlertsQuery();
  const showJobs = () => navigation.navigate('Home', { screen: 'Jobs' }, { pop: true });

  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length > 0 ? (
          items.map((alert) => <JobAlertRow key={alert.id} alert={alert} onOpen={showJobs} />)
        ) : (
          <EmptyState
            icon="bell-plus-outline"
            title="No alerts yet"
            message="Search for the work you want, then tap Alert me to hear about new jobs."
            action={{ label: 'Search jobs', onPress: showJobs }}
          />
        )
      }
    </QueryView>
  );
}

function JobAlertRow({ alert, onOpen }: { alert: JobAlert; onOpen: () => void }) {
  const dispatch = useAppDispatch();
  const { country } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteJobAlert] = useDeleteJobAlertMutation();
  const criteria = getAlertCriteria(alert);
  const { title, subtitle } = describeCriteria(criteria, country);

  function openSearch() {
    dispatch(criteriaChanged(criteria));
    onOpen();
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="bell-ring-outline"
        title={title}
        subtitle={subtitle}
        onPress={openSearch}
        trailing={
          <IconAction
            icon="trash-can-outline"
            color="textSecondary"
            label={`Delete alert ${title}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <RequestSheet
        isOpen={isConfirming}
        title="Delete this alert?"
        message="You won't hear about new jobs for this search."
        confirmLabel="Delete"
        sendRequest={() => deleteJobAlert({ alertId: alert.id })}
        successMessage="Alert deleted"
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
