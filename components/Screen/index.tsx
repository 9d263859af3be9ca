import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/Button';
import { IconAction } from '@/components/IconAction';
import { ScrollContent } from '@/components/ScrollContent';
import type { ThemeColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { OfflineBanner, type OfflineBannerProps } from './OfflineBanner';
import { TitleBar } from './TitleBar';

// Leaves room for the title in a 320 px header.
const MAX_HEADER_BUTTON_FONT_SCALE = 1.2;

const backLabels = { 'chevron-left': 'Back', close: 'Close', 'chevron-down': 'Close' } as const;

export type ScreenProps = OfflineBannerProps & {
  title: string;
  subtitle?: string;
  backIcon?: keyof typeof backLabels;
  /** Replaces the default `navigation.goBack()`, and always shows the back button. */
  onBack?: () => void;
  /** Content at the start of the header, after the back button if there is one. */
  leading?: ReactNode;
  /** IconActions or a HeaderButton at the end of the header. */
  actions?: ReactNode;
  /** Pinned under the body and above the keyboard. */
  footer?: ReactNode;
  /** Wraps the children in ScrollContent. Leave it off for a PagedList or QueryView. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The frame of a screen: header, offline banner, body and footer, inside the safe area. */
export function Screen({
  title,
  subtitle,
  backIcon = 'chevron-left',
  onBack,
  leading,
  actions,
  footer,
  isScrollable = false,
  children,
  ...bannerProps
}: ScreenProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTabScreen = navigation.getState()?.type === 'tab';
  const hasBackButton = Boolean(onBack) || (!isTabScreen && navigation.canGoBack());
  // On a tab screen, the tab bar covers the bottom inset.
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <TitleBar
        title={title}
        subtitle={subtitle}
        start={
          <>
            {hasBackButton && (
              <IconAction
                icon={backIcon}
                label={backLabels[backIcon]}
                onPress={onBack ?? (() => navigation.goBack())}
              />
            )}
            {leading}
          </>
        }
        end={actions}
      />
      <OfflineBanner {...bannerProps} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={styles.body}>
          {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A text action for `actions`, such as "Save draft". */
export function HeaderButton(props: ButtonProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Button
      variant="text"
      size="small"
      maxFontSizeMultiplier={MAX_HEADER_BUTTON_FONT_SCALE}
      style={styles.headerButton}
      {...props}
    />
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.page,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    headerButton: { paddingHorizontal: spacing.sm },
  });
