import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useGetOwnLicenceQuery, type OwnLicence } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { RemoteImage } from '@/components/RemoteImage';
import { Screen } from '@/components/Screen';
import { toneColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, getCalendarDate } from '@/utils/dates';

import { licenceStatusLabels } from '../labels';

export function LicenceScreen() {
  const navigation = useNavigation();
  // A review notification opens this screen, so the cached status can be out of date.
  const query = useGetOwnLicenceQuery(undefined, { refetchOnMountOrArgChange: true });
  const status = query.currentData?.status;

  const footer = status && (
    <Button
      label={licenceStatusLabels[status].actionLabel}
      variant={status === 'verified' || status === 'pending' ? 'outline' : 'primary'}
      onPress={() => navigation.navigate('LicenceEditor')}
    />
  );

  return (
    <Screen title="My licence" footer={footer}>
      <QueryView query={query}>{(licence) => <LicenceDetails licence={licence} />}</QueryView>
    </Screen>
  );
}

function LicenceDetails({ licence }: { licence: OwnLicence }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { title, message, tone, icon } = licenceStatusLabels[licence.status];
  const backgroundColor = colors[toneColors[tone].background];

  return (
    <>
      <Card variant="muted" style={[styles.status, { backgroundColor }]}>
        <Icon name={icon} size={40} color={tone} />
        <AppText role="heading" variant="header" color={tone} align="center">
          {title}
        </AppText>
        {licence.rejectionReason ? (
          <AppText weight="medium" align="center">
            {licence.rejectionReason}
          </AppText>
        ) : null}
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      </Card>
      <Card style={!isLargeText && styles.details}>
        <ListRow title="Classes" value={licence.classes.map(({ label }) => label).join(', ')} />
        <ListRow title="Number" value={licence.number} />
        <ListRow title="Expiry date" value={formatDate(licence.expiry)} />
        <ListRow title="Sent to us" value={formatDate(getCalendarDate(licence.submittedAt))} />
      </Card>
      {licence.photoUrl && (
        <RemoteImage
          url={licence.photoUrl}
          label="Your licence photo"
          contentFit="contain"
          cachePolicy="none"
          style={styles.photo}
        />
      )}
      <Notice
        tone="neutral"
        icon="lock-outline"
        message="Only you and our reviewers can see the number and photo."
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingVertical: spacing.xl },
  details: { gap: 0, paddingVertical: spacing.xs },
  photo: { width: '100%', aspectRatio: 1.586, borderRadius: radii.card },
});
