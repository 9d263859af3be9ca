import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useGetConversationContextQuery } from '@/api/generated';
import { applicationStatusTags, getApplicantStatusLabel } from '@/app/applications/labels';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatShortDate, getCalendarDate } from '@/utils/dates';

/** The latest application between the viewer and `userId`, if there is one. */
export function ApplicationBanner({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const isDriver = useCurrentUser().role === 'driver';
  const application = useGetConversationContextQuery({ userId }).currentData?.application;
  if (!application) return null;

  const { id, jobId, jobTitle, business, status, createdAt } = application;
  const { label, tone } = applicationStatusTags[status];

  function openApplication() {
    if (isDriver) navigation.navigate('ApplicationDetail', { applicationId: id });
    else navigation.navigate('Applicants', { jobId });
  }

  return (
    <View style={styles.banner}>
      <Card onPress={openApplication}>
        <View style={styles.row}>
          <Avatar
            id={business.id}
            name={business.name}
            imageUrl={business.logoUrl}
            shape="square"
            size={36}
          />
          <View style={styles.text}>
            <AppText variant="secondary" weight="semibold" numberOfLines={1}>
              {jobTitle}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {isDriver ? 'You applied' : 'Applied'} on{' '}
              {formatShortDate(getCalendarDate(createdAt))}
            </AppText>
          </View>
          <View>
            <Tag label={isDriver ? label : getApplicantStatusLabel(status)} tone={tone} />
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.page, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
