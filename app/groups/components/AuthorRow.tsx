import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { PressableArea } from '@/components/PressableArea';
import { VerifiedName } from '@/components/VerifiedName';
import { sizes, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type AuthorRowProps = {
  author: UserSummary;
  /** Precedes `caption`, and is the part that gets cut off. */
  groupName?: string;
  caption: string;
  menu: ReactNode;
};

/** The top of a post or reply. It opens the author's profile. */
export function AuthorRow({ author, groupName, caption, menu }: AuthorRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, isLargeText && styles.topAligned]}>
      <PressableArea
        accessibilityHint="Opens the profile"
        onPress={() => navigation.navigate('DriverProfile', { userId: author.id })}
        style={[styles.author, isLargeText && styles.topAligned]}
      >
        <Avatar id={author.id} name={author.displayName} imageUrl={author.photoUrl} size={40} />
        <View style={styles.text}>
          <VerifiedName
            name={author.displayName}
            isVerified={author.isVerified}
            weight="semibold"
            numberOfLines={isLargeText ? 2 : 1}
          />
          <View style={!isLargeText && styles.line}>
            {groupName ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.groupName}
              >
                {groupName}
              </AppText>
            ) : null}
            <AppText variant="caption" color="textSecondary" style={styles.caption}>
              {groupName && !isLargeText ? `· ${caption}` : caption}
            </AppText>
          </View>
        </View>
      </PressableArea>
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flexShrink: 0 },
  groupName: { flexShrink: 1, minWidth: 0 },
});
