import { useState } from 'react';

import type { BusinessCategory } from '@/api/generated';
import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { DebouncedSearchBar } from '@/components/DebouncedSearchBar';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { businessCategoryOptions } from '@/constants/labels';

import { BusinessCard } from '../components/BusinessCard';
import { useBusinessList } from '../hooks/useBusinessList';

export function DirectoryScreen() {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<BusinessCategory>();
  const [isFollowed, setIsFollowed] = useState(false);
  const query = searchText.trim() || undefined;
  const result = useBusinessList({ query, category, isFollowed: isFollowed || undefined });

  function clearFilters() {
    setSearchText('');
    setCategory(undefined);
    setIsFollowed(false);
  }

  function renderEmptyState() {
    if (query || category) {
      return (
        <EmptyState
          icon="magnify"
          title="No businesses match"
          message="Try another name or city, or a different category."
          action={{ label: 'Clear filters', onPress: clearFilters }}
        />
      );
    }
    if (isFollowed) {
      return (
        <EmptyState
          icon="domain"
          title="You don't follow any businesses yet"
          message="Follow one to get its news in your Feed."
          action={{ label: 'See all businesses', onPress: clearFilters }}
        />
      );
    }
    return (
      <EmptyState
        icon="domain"
        title="No businesses yet"
        message="Hauliers, bus companies and driving schools will show here as they join."
        action={{ label: 'Refresh', icon: 'refresh', onPress: result.refresh }}
      />
    );
  }

  return (
    <Screen
      title="Directory"
      leading={<AccountButton />}
      actions={<NotificationBell />}
      dataUpdatedAt={result.updatedAt}
      dataLabel="businesses"
    >
      <PagedList
        result={result}
        renderItem={(page) => <BusinessCard page={page} />}
        keyExtractor={({ id }) => id}
        header={
          <>
            <DebouncedSearchBar
              query={searchText}
              onSearch={setSearchText}
              placeholder="Business name or city"
            />
            <ChipBar>
              <Chip
                label="Following"
                isSelected={isFollowed}
                onPress={() => setIsFollowed(!isFollowed)}
              />
              {businessCategoryOptions.map(({ value, label, icon }) => (
                <Chip
                  key={value}
                  label={label}
                  icon={icon}
                  isSelected={value === category}
                  onPress={() => setCategory(value === category ? undefined : value)}
                />
              ))}
            </ChipBar>
          </>
        }
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
