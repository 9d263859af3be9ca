import { useGetOwnApplicationQuery } from '@/api/generated';
import { Timeline } from '@/app/applications/components/Timeline';
import { WithdrawButton } from '@/app/applications/components/WithdrawButton';
import { JobHeading } from '@/app/jobs/components/JobHeading';
import { PayText } from '@/app/jobs/components/PayText';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';

export function ApplicationDetailScreen({ navigation, route }: ScreenProps<'ApplicationDetail'>) {
  const { applicationId } = route.params;
  const query = useGetOwnApplicationQuery({ applicationId }, { refetchOnMountOrArgChange: true });
  const application = getAccessibleData(query);
  const isActive =
    application && application.status !== 'rejected' && application.status !== 'withdrawn';

  const footer = isActive && (
    <Button
      label="Message employer"
      icon="message-outline"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      onPress={() => navigation.navigate('Chat', { userId: application.employerId })}
    />
  );

  return (
    <Screen
      title="Application"
      footer={footer}
      dataLabel="this application"
      dataUpdatedAt={query.fulfilledTimeStamp}
    >
      <QueryView query={query} notFound={{ title: "This application isn't available" }}>
        {({ job, note, status, timeline }) => (
          <>
            <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
              <JobHeading job={job} />
              <PayText job={job} />
            </Card>
            {job.status === 'closed' && isActive && status !== 'hired' && (
              <Notice
                tone="neutral"
                message="This job has closed. The employer can still answer your application."
              />
            )}
            <Section title="Progress">
              <Timeline events={timeline} />
            </Section>
            {note && (
              <Section title="Your note">
                <Card variant="muted">
                  <AppText>{note}</AppText>
                </Card>
              </Section>
            )}
            {isActive && <WithdrawButton applicationId={applicationId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
