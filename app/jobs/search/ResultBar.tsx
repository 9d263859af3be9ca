import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LabelIcon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { PressableArea } from '@/components/PressableArea';
import { createOptions } from '@/constants/labels';
import { sizes, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatCount } from '@/utils/text';

import { AlertButton } from './AlertButton';
import type { JobCriteria, JobSort } from './criteria';

const MAX_TOTAL_COUNT = 1000;

const sortLabels: Record<JobSort, string> = {
  newest: 'Newest first',
  nearest: 'Nearest first',
  pay: 'Best paid first',
};

type ResultBarProps = {
  /** Undefined until the first page has loaded. */
  totalCount: number | undefined;
  criteria: JobCriteria;
  sort: JobSort;
  onSortChange: (sort: JobSort) => void;
};

/** "38 jobs · newest first", which opens the sort choices, beside "Alert me". */
export function ResultBar({ totalCount, criteria, sort, onSortChange }: ResultBarProps) {
  const [isSortOpen, setIsSortOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const summary =
    totalCount === undefined
      ? sortLabels[sort]
      : `${formatTotal(totalCount)} · ${sortLabels[sort].toLowerCase()}`;

  return (
    <View style={[styles.bar, isLargeText && styles.tallBar]}>
      <PressableArea
        aria-label={`${summary}. Change order`}
        style={styles.sort}
        onPress={() => setIsSortOpen(true)}
      >
        <AppText variant="secondary" color="textSecondary" style={styles.summary}>
          {summary}
        </AppText>
        <LabelIcon name="chevron-down" size={18} color="textSecondary" />
      </PressableArea>
      <AlertButton criteria={criteria} />
      <OptionSheet
        isOpen={isSortOpen}
        title="Order"
        options={createOptions(sortLabels)}
        value={sort}
        onChange={onSortChange}
        onClose={() => setIsSortOpen(false)}
      />
    </View>
  );
}

function formatTotal(totalCount: number): string {
  return totalCount >= MAX_TOTAL_COUNT ? '1,000+ jobs' : formatCount(totalCount, 'job');
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
  },
  // Large text fills the touch targets, so they have less spare height to offset.
  tallBar: { marginVertical: -spacing.xs },
  sort: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  summary: { flexShrink: 1 },
});
