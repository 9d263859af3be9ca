import { useNavigation } from '@react-navigation/native';

import {
  useGetHiddenBusinessesQuery,
  useGetOwnProfileQuery,
  type OwnHireMeCard,
} from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Tag, TagGroup } from '@/components/Tag';
import { jobTypeLabels } from '@/constants/labels';
import { formatShortDate, getCalendarDate } from '@/utils/dates';

import { cardMessages } from '../cardMessages';
import { ActiveCardPanel } from '../components/ActiveCardPanel';
import { formatViewCount } from '../components/HireMeBanner';
import { RenewButton } from '../components/RenewButton';
import { useOwnCardList } from '../hooks/pagedLists';

/** The driver's active card, who it is hidden from, and the earlier cards. */
export function HireMeScreen() {
  const navigation = useNavigation();
  const result = useOwnCardList({});
  const isRejected = useGetOwnProfileQuery().data?.licenceStatus === 'rejected';
  const hasLoaded = result.firstPage !== undefined;
  const activeCard = result.items.find(({ status }) => status === 'active');
  const pastCards = result.items.filter((card) => card !== activeCard);
  const [newestCard] = result.items;

  const header = hasLoaded && (
    <>
      {isRejected && (
        <Notice
          tone="danger"
          message={cardMessages.licence_rejected}
          action={{ label: 'See why', onPress: () => navigation.navigate('Licence') }}
        />
      )}
      {activeCard ? (
        <ActiveCardPanel card={activeCard} />
      ) : (
        <EmptyState
          icon="bullhorn-outline"
          title="Let employers find you"
          message="A hire-me card tells employers that you're looking, for 30 days. Other drivers never see it."
        />
      )}
      <HiddenBusinessesCard />
      {pastCards.length > 0 && <Section title="Earlier cards" />}
    </>
  );

  return (
    <Screen
      title="Hire-me card"
      dataUpdatedAt={result.updatedAt}
      dataLabel="your cards"
      footer={
        hasLoaded && (
          <Button
            label={activeCard ? 'Post a new card' : 'Create a card'}
            isDisabled={isRejected}
            requiresConnection
            onPress={() => navigation.navigate('HireMeEditor', { sourceCard: newestCard })}
          />
        )
      }
    >
      <PagedList
        result={{ ...result, items: pastCards }}
        header={header}
        renderItem={(card) => (
          <PastCard
            card={card}
            canRenew={card === newestCard && card.status === 'expired' && !isRejected}
          />
        )}
        keyExtractor={({ id }) => id}
        empty={null}
      />
    </Screen>
  );
}

function HiddenBusinessesCard() {
  const navigation = useNavigation();
  const names = useGetHiddenBusinessesQuery().data?.items.map(({ name }) => name) ?? [];

  return (
    <Card onPress={() => navigation.navigate('HiddenBusinesses')}>
      <ListRow
        icon="shield-lock-outline"
        title={names.length > 0 ? 'Hidden from' : 'Hide it from your employer'}
        subtitle={names.join(', ') || "Choose businesses that can't see your card"}
        hasChevron
      />
    </Card>
  );
}

function PastCard({ card, canRenew }: { card: OwnHireMeCard; canRenew: boolean }) {
  const isExpired = card.status === 'expired';
  const postedDate = formatShortDate(getCalendarDate(card.postedAt));

  return (
    <Card footer={canRenew && <RenewButton cardId={card.id} />}>
      <AppText weight="medium">{card.headline}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {card.city.name} · {jobTypeLabels[card.jobType]} · posted {postedDate}
      </AppText>
      <TagGroup>
        <Tag label={isExpired ? 'Expired' : 'Withdrawn'} tone={isExpired ? 'warning' : 'neutral'} />
        {card.viewCount > 0 && <Tag icon="eye-outline" label={formatViewCount(card.viewCount)} />}
      </TagGroup>
    </Card>
  );
}
