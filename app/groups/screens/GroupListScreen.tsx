import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { CardSkeleton } from '@/components/CardSkeleton';
import { DebouncedSearchBar } from '@/components/DebouncedSearchBar';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { IconAction } from '@/components/IconAction';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { GroupCard } from '../components/GroupCard';
import { SuggestedGroups } from '../components/SuggestedGroups';
import { useGroupList } from '../hooks/pagedLists';

const filterOptions = [
  { value: 'joined', label: 'My groups' },
  { value: 'nearby', label: 'Nearby' },
  { value: 'global', label: 'Global' },
] as const;

const emptyStates = {
  joined: {
    icon: 'account-group-outline',
    title: "You're not in a group yet",
    message: 'Join one to swap tips, warnings and work with other drivers.',
  },
  nearby: {
    icon: 'map-marker-radius-outline',
    title: 'No groups near you yet',
    message: 'Start the first one for the drivers in your area.',
  },
  global: {
    icon: 'earth',
    title: 'No global groups yet',
    message: 'Start one that drivers anywhere can join.',
  },
  all: {
    icon: 'magnify',
    title: 'No groups match your search',
    message: 'Try another name or city, or start the group yourself.',
  },
} satisfies Record<string, EmptyStateProps>;

export function GroupListScreen() {
  const navigation = useNavigation();
  const [selectedFilter, setSelectedFilter] =
    useState<(typeof filterOptions)[number]['value']>('joined');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const filter = query ? 'all' : selectedFilter;
  const result = useGroupList({ filter, query: query || undefined });
  const openEditor = () => navigation.navigate('GroupEditor');

  const empty =
    filter === 'joined' ? (
      <>
        <EmptyState {...emptyStates.joined} />
        <SuggestedGroups />
      </>
    ) : (
      <EmptyState
        {...emptyStates[filter]}
        action={{ label: 'Start a group', onPress: openEditor }}
      />
    );

  return (
    <Screen
      title="Groups"
      leading={<AccountButton />}
      actions={
        <>
          <IconAction icon="plus" label="New group" onPress={openEditor} />
          <NotificationBell />
        </>
      }
      dataLabel="groups"
      dataUpdatedAt={result.updatedAt}
    >
      <PagedList
        result={result}
        keyExtractor={(group) => group.id}
        renderItem={(group) => <GroupCard group={group} hasJoinedTag={filter !== 'joined'} />}
        header={
          <>
            <DebouncedSearchBar
              placeholder="Group name or city"
              query={searchText}
              onSearch={setSearchText}
            />
            {!query && (
              <SegmentedControl
                options={filterOptions}
                value={selectedFilter}
                onChange={setSelectedFilter}
              />
            )}
          </>
        }
        skeleton={<CardSkeleton lineCount={0} />}
        empty={empty}
      />
    </Screen>
  );
}
