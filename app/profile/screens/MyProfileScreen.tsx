import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useGetOwnProfileQuery, type OwnProfile } from '@/api/generated';
import { HireMeBanner } from '@/app/hireMe/components/HireMeBanner';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { IconAction } from '@/components/IconAction';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';

import { ProfileSkeleton, ProfileSummary } from '../components/ProfileSummary';
import { ShareSheet } from '../components/ShareSheet';
import { SkillSections } from '../components/SkillSections';
import { WorkTimeline } from '../components/WorkTimeline';
import { useSaveCv } from '../hooks/useSaveCv';
import { completenessSteps, licenceStatusLabels } from '../labels';

export function MyProfileScreen() {
  const navigation = useNavigation();
  const query = useGetOwnProfileQuery();
  const { saveCv, isSaving } = useSaveCv();
  const [isShareOpen, setIsShareOpen] = useState(false);
  const profile = query.currentData;

  const footer = profile && (
    <ButtonRow>
      <Button
        label="Save CV"
        icon="file-pdf-box"
        variant="outline"
        isLoading={isSaving}
        requiresConnection
        onPress={saveCv}
      />
      <Button
        label="Share"
        icon="qrcode"
        requiresConnection={!profile.publicUrl}
        onPress={() => setIsShareOpen(true)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title="My profile"
      dataUpdatedAt={query.fulfilledTimeStamp}
      dataLabel="your profile"
      actions={
        <IconAction
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      }
      footer={footer}
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(data) => <OwnProfileContent profile={data} />}
      </QueryView>
      {profile && isShareOpen && (
        <ShareSheet profile={profile} onClose={() => setIsShareOpen(false)} />
      )}
    </Screen>
  );
}

function OwnProfileContent({ profile }: { profile: OwnProfile }) {
  const navigation = useNavigation();
  const { card, workHistory, licenceStatus, completeness } = profile;
  const { nextStep } = completeness;
  const licence = licenceStatusLabels[licenceStatus];
  const isLicenceActionNeeded = licenceStatus !== 'verified' && licenceStatus !== 'pending';
  const openHireMe = () => navigation.navigate('HireMe');
  const openLicence = () => navigation.navigate('Licence');

  return (
    <>
      <ProfileSummary profile={profile} />
      {isLicenceActionNeeded && (
        <Notice
          tone={licenceStatus === 'rejected' ? 'danger' : 'warning'}
          icon={licence.icon}
          title={licence.title}
          action={{ label: 'Fix this', onPress: openLicence }}
        />
      )}
      {card ? (
        <HireMeBanner card={card} onPress={openHireMe} />
      ) : (
        <Card variant="tinted" onPress={openHireMe}>
          <ListRow
            icon="bullhorn-outline"
            title="Looking for work?"
            subtitle="Post a hire-me card. Only employers see it."
            hasChevron
          />
        </Card>
      )}
      <Section
        title="Work history"
        action={{
          label: 'Add job',
          icon: 'plus',
          onPress: () => navigation.navigate('WorkEntryEditor'),
        }}
      >
        {workHistory.length > 0 ? (
          <WorkTimeline
            entries={workHistory}
            onEdit={({ id }) => navigation.navigate('WorkEntryEditor', { entryId: id })}
          />
        ) : (
          <AppText variant="secondary" color="textSecondary">
            Add your current job and the ones before it. They go on your CV.
          </AppText>
        )}
      </Section>
      <SkillSections profile={profile} />
      <Card onPress={openLicence}>
        <ListRow
          icon="card-account-details-outline"
          title="My licence"
          subtitle={licence.title}
          hasChevron
        />
      </Card>
      {nextStep && (
        <Card onPress={() => navigation.navigate(completenessSteps[nextStep].screen)}>
          <ListRow
            icon="progress-check"
            title={`Profile ${completeness.percent}% done`}
            subtitle={`Next, ${completenessSteps[nextStep].instruction}`}
            hasChevron
          />
          <ProgressBar progress={completeness.percent / 100} label="Profile completeness" />
        </Card>
      )}
    </>
  );
}
