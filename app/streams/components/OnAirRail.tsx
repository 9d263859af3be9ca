import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { spacing } from '@/constants/spacing';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';

import { useLiveStreamList } from '../hooks/useLiveStreamList';
import { StreamCard } from './StreamCard';

const POLL_INTERVAL_MS = 30_000;

/** The streams on air, and Go live. It is hidden offline, where neither can be opened. */
export function OnAirRail() {
  const navigation = useNavigation();
  const { isOffline } = useConnectivity();
  const cardStyle = useIsLargeText() ? styles.wideCard : styles.card;
  const isOnScreen = useIsOnScreen();
  const { items, firstPage, error, fetchNextPage } = useLiveStreamList(
    {},
    {
      skip: isOffline || !isOnScreen,
      pollingInterval: POLL_INTERVAL_MS,
      refetchOnMountOrArgChange: true,
    },
  );
  if (isOffline) return null;

  const emptyText = firstPage ? 'Nobody is live right now.' : 'Looking for streams…';

  return (
    <Section
      title="On air"
      action={{
        label: 'Go live',
        icon: 'video-plus-outline',
        onPress: () => navigation.navigate('GoLive'),
      }}
    >
      {items.length > 0 ? (
        <FlatList
          horizontal
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <StreamCard stream={item} style={cardStyle} />}
          initialNumToRender={3}
          onEndReached={fetchNextPage}
          showsHorizontalScrollIndicator={false}
          style={styles.rail}
          contentContainerStyle={styles.cards}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {error ? "We couldn't check who is live. We'll keep trying." : emptyText}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -spacing.page },
  cards: { gap: spacing.md, paddingHorizontal: spacing.page },
  card: { width: 160 },
  wideCard: { width: 260 },
});
