import { useNavigation } from '@react-navigation/native';

import { useListGroupSuggestionsQuery } from '@/api/generated';
import { Button } from '@/components/Button';
import { CardSkeleton, SkeletonGroup } from '@/components/CardSkeleton';
import { LoadFailureNotice } from '@/components/LoadFailure';
import { Section } from '@/components/Section';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { GroupCard } from './GroupCard';

/** Popular groups to join. Where there are none, it offers to create the first. */
export function SuggestedGroups() {
  const navigation = useNavigation();
  const { city } = useCurrentUser();
  const { data, isFetching, refetch } = useListGroupSuggestionsQuery();

  if (!data) {
    return isFetching ? (
      <SkeletonGroup count={2}>
        <CardSkeleton lineCount={0} />
      </SkeletonGroup>
    ) : (
      <LoadFailureNotice message="Couldn't load suggested groups." onRetry={refetch} />
    );
  }
  if (data.items.length === 0) {
    return (
      <Button
        label="Start a group"
        icon="plus"
        onPress={() => navigation.navigate('GroupEditor')}
      />
    );
  }

  const hasNearbyGroup = data.items.some((group) => group.scope === 'local');
  return (
    <Section title={hasNearbyGroup && city ? `Popular near ${city.name}` : 'Popular groups'}>
      {data.items.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
    </Section>
  );
}
