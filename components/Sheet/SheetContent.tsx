import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/spacing';

export type SheetContentProps = {
  title?: string;
  /** A centred line under the title. */
  message?: string;
  /**
   * Fixes the height, for content that changes as the user types. The children then do their own
   * scrolling, with BottomSheetFlatList or BottomSheetScrollView.
   */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
};

export function SheetContent({
  title,
  message,
  isFullHeight,
  onClose,
  children,
}: SheetContentProps) {
  const insets = useSafeAreaInsets();

  const dialog = (
    <View
      role="dialog"
      aria-modal
      aria-label={title ?? 'Options'}
      onAccessibilityEscape={onClose}
      style={[
        styles.dialog,
        isFullHeight && styles.fullHeight,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      {title && (
        <View style={styles.heading}>
          <AppText role="heading" variant="sheetTitle" align="center">
            {title}
          </AppText>
          {message && (
            <AppText variant="secondary" color="textSecondary" align="center">
              {message}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );

  if (isFullHeight) return dialog;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">{dialog}</BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: spacing.md, paddingHorizontal: spacing.page },
  fullHeight: { flex: 1 },
  heading: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
