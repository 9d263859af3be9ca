import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { RoadScene } from '@/components/RoadScene';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useThemedStyles } from '@/hooks/useThemedStyles';

// Keeps the country field and the submit button, which follow the input, above the keyboard.
const KEYBOARD_OFFSET = sizes.input + sizes.button + spacing.lg * 4;

/** The window width at which the slogan takes two lines in the display style. */
const MIN_DISPLAY_WIDTH = 350;

/** The space under the slogan. The road is a share of the whole scene, so this grows with the text. */
const ROAD_HEIGHT = 96;

/** The road illustration and the slogan, above a panel that holds `children`. */
export function WelcomeLayout({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const sloganVariant = width / fontScale < MIN_DISPLAY_WIDTH ? 'title' : 'display';
  const heroPadding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: ROAD_HEIGHT * Math.min(fontScale, MAX_PINNED_FONT_SCALE),
  };

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, heroPadding]}>
        <RoadScene />
        <BrandMark hasName isOnDark />
        <AppText role="heading" variant={sloganVariant} color="onFill">
          {'Get seen. Get\u00A0hired.\nNever drive alone.'}
        </AppText>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: { flexGrow: 1 },
    hero: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xl },
    panel: {
      gap: spacing.lg,
      marginTop: -radii.sheet,
      paddingTop: spacing.xl,
      paddingHorizontal: spacing.page,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
  });
