import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { spacing } from '@/constants/spacing';

export type MatchBannerProps = { icon: IconName; title: string; message: string };

export function MatchBanner({ icon, title, message }: MatchBannerProps) {
  return (
    <Card variant="hero" style={styles.banner}>
      <Icon name={icon} size={36} color="brandAccent" />
      <AppText role="heading" variant="title" color="onFill" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="onFill" align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  title: { fontVariant: ['tabular-nums'] },
});
