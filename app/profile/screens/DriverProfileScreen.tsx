import { skipToken } from '@reduxjs/toolkit/query';
import type { ComponentProps } from 'react';

import {
  useGetDriverProfileQuery,
  useGetLinkedProfileQuery,
  type DriverProfile,
  type ProfileDetails,
} from '@/api/generated';
import { HireMeBanner } from '@/app/hireMe/components/HireMeBanner';
import { ShortlistStar } from '@/app/hireMe/components/ShortlistStar';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ProfileFooter, ProfileMenu } from '../components/ProfileActions';
import { ProfileSkeleton, ProfileSummary } from '../components/ProfileSummary';
import { SkillSections } from '../components/SkillSections';
import { WorkTimeline } from '../components/WorkTimeline';

type ViewedProfile = ProfileDetails & Partial<DriverProfile>;

export function DriverProfileScreen({ route }: ScreenProps<'DriverProfile'>) {
  return (
    <ProfileView
      query={useGetDriverProfileQuery({ userId: route.params.userId })}
      notFoundMessage="The driver may have left Highbeam, or their profile isn't open to you."
    />
  );
}

/** Opens a public link. A viewer who can also open the profile directly gets that fuller version. */
export function LinkedProfileScreen({ route }: ScreenProps<'LinkedProfile'>) {
  const linkQuery = useGetLinkedProfileQuery(
    { slug: route.params.slug },
    { refetchOnMountOrArgChange: true },
  );
  const userId = linkQuery.isError ? undefined : linkQuery.currentData?.driver.id;
  const directQuery = useGetDriverProfileQuery(userId ? { userId } : skipToken);

  return (
    <ProfileView
      query={directQuery.currentData && !directQuery.isError ? directQuery : linkQuery}
      notFoundMessage="The link may be mistyped, or the driver may have turned it off."
    />
  );
}

type ProfileViewProps = {
  query: ComponentProps<typeof QueryView<ViewedProfile>>['query'] & { fulfilledTimeStamp?: number };
  notFoundMessage: string;
};

function ProfileView({ query, notFoundMessage }: ProfileViewProps) {
  const user = useCurrentUser();
  const profile = getAccessibleData(query);
  const otherProfile = profile?.driver.id === user.id ? undefined : profile;

  const actions = otherProfile && (
    <>
      {otherProfile.canShortlist && (
        <ShortlistStar
          driver={otherProfile.driver}
          isShortlisted={Boolean(otherProfile.isShortlisted)}
        />
      )}
      <ProfileMenu driver={otherProfile.driver} cardId={otherProfile.card?.id} />
    </>
  );

  return (
    <Screen
      title="Driver profile"
      dataUpdatedAt={query.fulfilledTimeStamp}
      dataLabel="this profile"
      actions={actions}
      footer={
        otherProfile && (
          <ProfileFooter driver={otherProfile.driver} canInvite={otherProfile.canShortlist} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<ProfileSkeleton />}
        notFound={{
          icon: 'account-off-outline',
          title: "This profile isn't available",
          message: notFoundMessage,
        }}
      >
        {(data) => (
          <>
            {!otherProfile && <Notice tone="neutral" message="This is how others see you." />}
            <ProfileSummary profile={data} />
            {data.card && <HireMeBanner card={data.card} />}
            <Section title="Work history">
              {data.workHistory.length > 0 ? (
                <WorkTimeline entries={data.workHistory} />
              ) : (
                <AppText color="textSecondary">No work history added yet.</AppText>
              )}
            </Section>
            <SkillSections profile={data} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
