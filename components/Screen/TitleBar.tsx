import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ThemeColors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type TitleBarProps = { title: string; subtitle?: string; start: ReactNode; end: ReactNode };

export function TitleBar({ title, subtitle, start, end }: TitleBarProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const [startWidth, setStartWidth] = useState(0);
  const [endWidth, setEndWidth] = useState(0);
  const spacerStyle = [styles.spacer, { maxWidth: Math.abs(endWidth - startWidth) }];

  return (
    <View style={styles.bar}>
      <View style={styles.side} onLayout={(event) => setStartWidth(event.nativeEvent.layout.width)}>
        {start}
      </View>
      {endWidth > startWidth && <View style={spacerStyle} />}
      <View style={[styles.titles, subtitle ? styles.titlesWithSubtitle : null]}>
        <AppText
          role="heading"
          variant={subtitle ? 'heading' : 'header'}
          align="center"
          numberOfLines={isLargeText && !subtitle ? 2 : 1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {startWidth > endWidth && <View style={spacerStyle} />}
      <View style={styles.side} onLayout={(event) => setEndWidth(event.nativeEvent.layout.width)}>
        {end}
      </View>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.header,
      paddingHorizontal: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    side: { flexDirection: 'row', alignItems: 'center' },
    // Widens the narrower side to centre the title, using only the width that the title leaves.
    spacer: { flexGrow: 1000 },
    titles: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
    titlesWithSubtitle: { paddingHorizontal: spacing.sm },
  });
