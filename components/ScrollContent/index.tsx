import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PullToRefresh } from '@/components/PullToRefresh';
import { spacing } from '@/constants/spacing';

type ScrollContentProps = {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
};

/** The scrolling body of a Screen, with page padding and a gap between its children. */
export function ScrollContent({ children, onRefresh, isRefreshing = false }: ScrollContentProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.page },
});
