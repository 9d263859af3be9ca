import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type VideoLayoutProps = {
  video: ReactNode;
  header: ReactNode;
  /** Says what the user is waiting for, with a spinner, in the middle of the picture. */
  progressText?: string;
  /** Pinned to the bottom, above the keyboard. */
  children: ReactNode;
};

/** Full-screen video under a header and a footer, whose scrims keep white text legible. */
export function VideoLayout({ video, header, progressText, children }: VideoLayoutProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      {video}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the footer already has as padding.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        <LinearGradient
          colors={[colors.scrim, colors.scrim, colors.transparent]}
          locations={[0, 0.7, 1]}
          style={[styles.header, { paddingTop: insets.top + spacing.md }]}
        >
          {header}
        </LinearGradient>
        <View style={styles.middle}>
          {progressText ? (
            <View role="status" style={styles.progress}>
              <ActivityIndicator aria-hidden color={colors.onFill} />
              <AppText
                color="onFill"
                weight="medium"
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                style={styles.progressText}
              >
                {progressText}
              </AppText>
            </View>
          ) : null}
        </View>
        <LinearGradient colors={[colors.transparent, colors.scrim]} style={styles.fade} />
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    overlay: { flex: 1 },
    header: { paddingLeft: spacing.page, paddingRight: spacing.xs, paddingBottom: spacing.xxl },
    middle: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    progress: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.page,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.scrim,
    },
    progressText: { flexShrink: 1 },
    fade: { height: 56 },
    footer: {
      flexShrink: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.page,
      backgroundColor: colors.scrim,
    },
  });
