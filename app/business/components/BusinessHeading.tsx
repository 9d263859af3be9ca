import { StyleSheet, View } from 'react-native';

import type { BusinessSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { VerifiedName } from '@/components/VerifiedName';
import { businessCategoryLabels } from '@/constants/labels';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type BusinessHeadingProps = {
  page: BusinessSummary;
  /** Defaults to the category and city. */
  caption?: string;
  /** For the top of the business page. */
  isLarge?: boolean;
};

/** A business's logo, name and verified badge. */
export function BusinessHeading({ page, caption, isLarge }: BusinessHeadingProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Avatar
        id={page.id}
        name={page.name}
        imageUrl={page.logoUrl}
        shape="square"
        size={isLarge ? 72 : 44}
      />
      <View style={!isLargeText && styles.text}>
        <VerifiedName
          name={page.name}
          isVerified={page.isVerified}
          markSize={isLarge ? 20 : 16}
          markLabel="Verified business"
          variant={isLarge ? 'sheetTitle' : 'heading'}
          numberOfLines={isLarge ? undefined : 2}
        />
        <AppText variant="secondary" color="textSecondary">
          {caption ?? `${businessCategoryLabels[page.category]} · ${page.city.name}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
  text: { flex: 1 },
});
