import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useGetConversationContextQuery } from '@/api/generated';
import { getApplicantStatusLabel } from '@/app/applications/labels';
import { applicationStatusTags } from '@/app/jobs/labels';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatShortDate, getCalendarDate } from '@/utils/dates';

const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };

/** The latest application between the viewer and `userId`, if there is one. */
export function ApplicationBanner({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const isDriver = useCurrentUser().role === 'driver';
  const isLargeText = useIsLargeText();
  const application = useGetConversationContextQuery({ userId }).currentData?.application;
  if (!application) return null;

  const { id, jobId, jobTitle, business, status, createdAt } = application;
  const { label, tone } = applicationStatusTags[status];
  const statusLabel = isDriver ? label : getApplicantStatusLabel(status);
  const dateLabel = isDriver ? 'You applied on' : 'Applied on';
  const date = formatShortDate(getCalendarDate(createdAt));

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
            <AppText {...lineProps} variant="secondary" weight="semibold">
              {jobTitle}
            </AppText>
            <AppText {...lineProps} variant="caption" color="textSecondary">
              {isLargeText ? `${statusLabel} · ${date}` : `${dateLabel} ${date}`}
            </AppText>
          </View>
          {!isLargeText && (
            <View>
              <Tag label={statusLabel} tone={tone} />
            </View>
          )}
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
