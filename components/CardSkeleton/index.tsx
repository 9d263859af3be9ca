import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/constants/spacing';

type CardSkeletonProps = {
  /** Lines of body text under the avatar row. */
  lineCount?: number;
  avatarShape?: 'circle' | 'square';
};

export function CardSkeleton({ lineCount = 2, avatarShape = 'square' }: CardSkeletonProps) {
  return (
    <Card style={styles.group}>
      <View style={styles.row}>
        <Skeleton
          width={44}
          height={44}
          radius={avatarShape === 'circle' ? radii.full : radii.card}
        />
        <View style={styles.titles}>
          <Skeleton width="70%" />
          <Skeleton width="45%" height={12} />
        </View>
      </View>
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} width={index === lineCount - 1 ? '60%' : '100%'} />
      ))}
    </Card>
  );
}

type SkeletonGroupProps = { count?: number; children?: ReactNode };

/** Repeats a skeleton `count` times, and announces the group as one loading indicator. */
export function SkeletonGroup({ count = 1, children = <CardSkeleton /> }: SkeletonGroupProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.group}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.group}>
          {children}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 10 },
});
