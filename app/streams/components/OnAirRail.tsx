import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import { useListLiveStreamsQuery } from '@/api/generated';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { spacing } from '@/constants/spacing';
import { useConnectivity } from '@/hooks/useConnectivity';

import { StreamCard } from './StreamCard';

const POLL_INTERVAL_MS = 30_000;

/** The streams on air, and Go live. It is hidden offline, where neither can be opened. */
export function OnAirRail() {
  const navigation = useNavigation();
  const { isOffline } = useConnectivity();
  const cardStyle = useIsLargeText() ? styles.wideCard : styles.card;
  const isOnScreen = useIsOnScreen();
  const { data, isError } = useListLiveStreamsQuery(
    {},
    {
      skip: isOffline || !isOnScreen,
      pollingInterval: POLL_INTERVAL_MS,
      refetchOnMountOrArgChange: true,
    },
  );
  if (isOffline) return null;

  const emptyText = data ? 'Nobody is live right now.' : 'Looking for streams…';

  return (
    <Section
      title="On air"
      action={{
        label: 'Go live',
        icon: 'video-plus-outline',
        onPress: () => navigation.navigate('GoLive'),
      }}
    >
      {data?.items.length ? (
        <FlatList
          horizontal
          data={data.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <StreamCard stream={item} style={cardStyle} />}
          initialNumToRender={3}
          showsHorizontalScrollIndicator={false}
          style={styles.rail}
          contentContainerStyle={styles.cards}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {isError ? "We couldn't check who is live. We'll keep trying." : emptyText}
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
