import { useState } from 'react';

import type { HireMeCardListingPage } from '@/api/generated';
import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatCount } from '@/utils/text';

import { DriverFilterBar } from '../components/DriverFilterBar';
import { ListingRow } from '../components/ListingRow';
import { ShortlistView } from '../components/ShortlistView';
import { buildCardQuery, createInitialFilter, type DriverFilter } from '../driverFilter';
import { useCardList, useShortlist } from '../hooks/pagedLists';

const MAX_SHORTLIST_COUNT = 1000;

function formatShortlistLabel(count: number | undefined): string {
  if (!count) return 'Shortlist';
  return `Shortlist (${count < MAX_SHORTLIST_COUNT ? count : '1,000+'})`;
}

function formatMatchCount({ totalCount = 0, isTotalCapped }: HireMeCardListingPage): string {
  const count = isTotalCapped
    ? `${totalCount.toLocaleString('en')}+ drivers`
    : formatCount(totalCount, 'driver');
  return `${count} · newest first`;
}

/** The employer's Drivers tab: active hire-me cards, and the shortlist. */
export function DriverListScreen() {
  const user = useCurrentUser();
  const [segment, setSegment] = useState<'cards' | 'shortlist'>('cards');
  const [filter, setFilter] = useState(createInitialFilter(user));
  const cards = useCardList(buildCardQuery(filter));
  const shortlist = useShortlist({});

  const segments = (
    <SegmentedControl
      options={[
        { value: 'cards', label: 'Looking for work' },
        { value: 'shortlist', label: formatShortlistLabel(shortlist.firstPage?.totalCount) },
      ]}
      value={segment}
      onChange={setSegment}
    />
  );

  return (
    <Screen
      title="Drivers"
      leading={<AccountButton />}
      actions={<NotificationBell />}
      dataUpdatedAt={(segment === 'cards' ? cards : shortlist).updatedAt}
      dataLabel="drivers"
    >
      {segment === 'shortlist' ? (
        <ShortlistView result={shortlist} header={segments} onBrowse={() => setSegment('cards')} />
      ) : (
        <PagedList
          result={cards}
          renderItem={(listing) => <ListingRow listing={listing} />}
          keyExtractor={({ card }) => card.id}
          header={
            <>
              {segments}
              <DriverFilterBar filter={filter} onChange={setFilter} />
              {cards.firstPage && cards.items.length > 0 && (
                <AppText variant="secondary" color="textSecondary">
                  {formatMatchCount(cards.firstPage)}
                </AppText>
              )}
            </>
          }
          empty={<NoDriversState filter={filter} onClear={() => setFilter({})} />}
        />
      )}
    </Screen>
  );
}

function NoDriversState({ filter, onClear }: { filter: DriverFilter; onClear: () => void }) {
  if (Object.values(filter).every((value) => value === undefined)) {
    return (
      <EmptyState
        icon="steering"
        title="No drivers are looking right now"
        message="Hire-me cards appear here as drivers post them. Post a job so that they can find you too."
      />
    );
  }
  return (
    <EmptyState
      icon="account-search-outline"
      title="No drivers match these filters"
      message="Try a wider area or fewer filters."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
