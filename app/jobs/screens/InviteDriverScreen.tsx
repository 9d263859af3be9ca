import {
  useGetInvitationStateQuery,
  useInviteDriverMutation,
  type InvitationState,
  type OwnJob,
} from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { JobHeading } from '@/app/jobs/components/JobHeading';
import { useOwnJobList } from '@/app/jobs/jobLists';
import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Tag, TagGroup } from '@/components/Tag';
import { formatCount } from '@/utils/text';
import { notifyError, notifySuccess } from '@/utils/toast';

const messagesByCode = {
  invitation_limit: "You've used all of today's invitations. Try again tomorrow.",
  job_closed: 'This job has closed.',
};

export function InviteDriverScreen({ navigation, route }: ScreenProps<'InviteDriver'>) {
  const { driverId, driverName } = route.params;
  const stateQuery = useGetInvitationStateQuery({ driverId });
  const jobs = useOwnJobList({ status: 'open' });

  return (
    <Screen title="Invite to apply" subtitle={driverName}>
      <QueryView
        query={stateQuery}
        isScrollable={false}
        notFound={{ title: "This driver isn't available" }}
      >
        {(state) => (
          <PagedList
            result={jobs}
            extraData={state}
            renderItem={(job) => (
              <InvitationCard key={job.id} job={job} driverId={driverId} state={state} />
            )}
            keyExtractor={(job) => job.id}
            header={<AllowanceNotice remainingCount={state.remainingCount} />}
            empty={
              <EmptyState
                icon="briefcase-plus-outline"
                title="No open jobs"
                message="Post a job first, then invite drivers to apply."
                action={{ label: 'Post a job', onPress: () => navigation.navigate('JobEditor') }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function AllowanceNotice({ remainingCount }: { remainingCount: number }) {
  return remainingCount > 0 ? (
    <Notice
      tone="neutral"
      message={`You can send ${formatCount(remainingCount, 'more invitation')} today.`}
    />
  ) : (
    <Notice tone="warning" message={messagesByCode.invitation_limit} />
  );
}

type InvitationCardProps = { job: OwnJob; driverId: string; state: InvitationState };

function InvitationCard({ job, driverId, state }: InvitationCardProps) {
  const [inviteDriver, { isLoading, isSuccess }] = useInviteDriverMutation();
  const hasApplied = state.appliedJobIds.includes(job.id);

  async function sendInvitation() {
    const { error } = await inviteDriver({ jobId: job.id, driverId });
    if (error) notifyError(getErrorMessage(error, messagesByCode));
    else notifySuccess('Invitation sent');
  }

  return (
    <Card>
      <JobHeading job={job} />
      {hasApplied || isSuccess || state.invitedJobIds.includes(job.id) ? (
        <TagGroup>
          <Tag label={hasApplied ? 'Has applied' : 'Invited'} tone="success" icon="check" />
        </TagGroup>
      ) : (
        <Button
          label="Invite"
          accessibilityLabel={`Invite to ${job.title}`}
          variant="outline"
          size="small"
          isLoading={isLoading}
          isDisabled={state.remainingCount === 0}
          requiresConnection
          onPress={() => void sendInvitation()}
        />
      )}
    </Card>
  );
}
