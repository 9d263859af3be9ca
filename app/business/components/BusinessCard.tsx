import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { BusinessListing } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Tag, TagGroup } from '@/components/Tag';
import { formatCount } from '@/utils/text';

import { BusinessHeading } from './BusinessHeading';
import { OpenJobsTag } from './OpenJobsTag';

type BusinessCardProps = { page: BusinessListing; footer?: ReactNode };

export function BusinessCard({ page, footer }: BusinessCardProps) {
  const navigation = useNavigation();
  const { excerpt, openJobCount, followerCount, isFollowed } = page;

  return (
    <Card onPress={() => navigation.navigate('BusinessPage', { pageId: page.id })} footer={footer}>
      <BusinessHeading page={page} />
      {excerpt ? (
        <AppText variant="secondary" numberOfLines={2}>
          {excerpt}
        </AppText>
      ) : null}
      {(openJobCount > 0 || followerCount > 0) && (
        <TagGroup>
          {openJobCount > 0 && <OpenJobsTag jobCount={openJobCount} />}
          {followerCount > 0 && <Tag label={formatCount(followerCount, 'follower')} />}
          {isFollowed && <Tag tone="success" icon="check" label="Following" />}
        </TagGroup>
      )}
    </Card>
  );
}
