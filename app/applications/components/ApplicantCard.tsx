import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  useMarkApplicationViewedMutation,
  type Applicant,
  type VehicleType,
} from '@/api/generated';
import { formatExperience } from '@/app/licence/qualificationText';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconAction } from '@/components/IconAction';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/spacing';
import { formatRelativeTime } from '@/utils/dates';

import { MatchButton } from './MatchButton';
import { StatusControl } from './StatusControl';

type ApplicantCardProps = { applicant: Applicant; vehicleType: VehicleType };

/** Opening the driver's profile or the chat marks a new application as viewed. */
export function ApplicantCard({ applicant, vehicleType }: ApplicantCardProps) {
  const navigation = useNavigation();
  const [markApplicationViewed] = useMarkApplicationViewedMutation();
  const { id: applicationId, driver, note, status } = applicant;

  function markViewed() {
    if (status === 'submitted') void markApplicationViewed({ applicationId });
  }

  function openProfile() {
    markViewed();
    navigation.navigate('DriverProfile', { userId: driver.id });
  }

  function openChat() {
    markViewed();
    navigation.navigate('Chat', { userId: driver.id, shouldAcceptRequest: true });
  }

  return (
    <Card
      onPress={openProfile}
      cornerAction={
        <IconAction
          icon="message-outline"
          color="primary"
          label={`Message ${driver.displayName}`}
          onPress={openChat}
        />
      }
      footer={
        <View key={applicationId} style={styles.footer}>
          <MatchButton applicant={applicant} vehicleType={vehicleType} />
          <StatusControl applicant={applicant} />
        </View>
      }
    >
      <ListRow
        leading={
          <Avatar id={driver.id} name={driver.displayName} imageUrl={driver.photoUrl} size={44} />
        }
        title={driver.displayName}
        isVerified={driver.isVerified}
        subtitle={formatFacts(applicant)}
        style={styles.heading}
      />
      {note && (
        <Card variant="muted" style={styles.note}>
          <AppText variant="secondary" color="textSecondary">
            “{note}”
          </AppText>
        </Card>
      )}
    </Card>
  );
}

function formatFacts({ licenceClasses, yearsExperience, createdAt }: Applicant): string {
  const classes = licenceClasses.map(({ label }) => label).join(', ');
  const time = formatRelativeTime(createdAt).replace(/^\D/, (letter) => letter.toLowerCase());
  return `${classes} · ${formatExperience(yearsExperience)} · applied ${time}`;
}

const styles = StyleSheet.create({
  heading: { paddingRight: spacing.xxl },
  note: { padding: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: -spacing.xs,
  },
});
