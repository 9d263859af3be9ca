import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ThemeColors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const MAX_FONT_SCALE = 1.4;

type TitleBarProps = { title: string; subtitle?: string; start: ReactNode; end: ReactNode };

export function TitleBar({ title, subtitle, start, end }: TitleBarProps) {
  const styles = useThemedStyles(createStyles);
  const [startWidth, setStartWidth] = useState(0);
  const [endWidth, setEndWidth] = useState(0);

  // The narrower side is padded to the wider one, so that the title is centred on the screen.
  const titlePadding = {
    paddingLeft: Math.max(endWidth - startWidth, 0),
    paddingRight: Math.max(startWidth - endWidth, 0),
  };

  return (
    <View style={styles.bar}>
      <View style={styles.side} onLayout={(event) => setStartWidth(event.nativeEvent.layout.width)}>
        {start}
      </View>
      <View style={[styles.titles, titlePadding]}>
        <AppText
          role="heading"
          variant={subtitle ? 'heading' : 'header'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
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
      gap: spacing.xs,
      minHeight: sizes.header,
      paddingHorizontal: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
    titles: { flex: 1 },
  });
