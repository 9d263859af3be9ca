import { useEffect, useState } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';

import { useLaunchGameMutation, type MatchDetail } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { AppText } from '@/components/AppText';
import { ErrorState } from '@/components/ErrorState';
import { ScrollContent } from '@/components/ScrollContent';
import type { ThemeColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useDevice } from '@/device/DeviceContext';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { buildHostPage } from '../hostPage';
import { useNameConsent } from '../hooks/useNameConsent';
import { matchMessagesByCode } from '../labels';

const LOAD_TIMEOUT_MS = 25_000;

type GameFrameProps = {
  match: MatchDetail;
  /** True once the game's page has joined the match. */
  hasLoaded: boolean;
  onRetry: () => void;
};

/** One attempt to get a match token and load the game with it. */
export function GameFrame({ match, hasLoaded, onRetry }: GameFrameProps) {
  const { WebPageView } = useDevice();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { isNameShared } = useNameConsent(match.gameId);
  const [launchGame, { data: launch, error }] = useLaunchGameMutation();
  const [hasFailed, setHasFailed] = useState(false);
  // Read once: a new value would reload the game in the middle of the match.
  const [fontScale] = useState(() => PixelRatio.getFontScale());

  useEffect(() => {
    void launchGame({ matchId: match.id, launchGameRequest: { isNameShared } });
  }, [isNameShared, launchGame, match.id]);

  useEffect(() => {
    if (hasLoaded) return undefined;
    const timer = setTimeout(() => setHasFailed(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded]);

  if (error || hasFailed) {
    const message = error
      ? getErrorMessage(error, matchMessagesByCode)
      : 'Check your connection and try again. You can still join the others.';
    return (
      <ScrollContent>
        <ErrorState title="The game didn't load" message={message} onRetry={onRetry} />
      </ScrollContent>
    );
  }

  return (
    <View style={styles.frame}>
      {launch && (
        <WebPageView
          html={buildHostPage(launch, match.gameTitle, fontScale)}
          onFailure={() => setHasFailed(true)}
        />
      )}
      {!(launch && hasLoaded) && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
          <AppText color="textSecondary" align="center">{`Loading ${match.gameTitle}…`}</AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    frame: { flex: 1 },
    loading: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.page,
      backgroundColor: colors.background,
    },
  });
