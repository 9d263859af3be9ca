import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { TicketSummary } from '@/api/generated';
import { TicketStatusTag } from '@/app/support/components/TicketStatusTag';
import { ticketCategories } from '@/app/support/tickets';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LabelIcon } from '@/components/Icon';
import { spacing } from '@/constants/spacing';
import { formatRelativeTime } from '@/utils/dates';

export function TicketCard({ ticket }: { ticket: TicketSummary }) {
  const navigation = useNavigation();
  const { label, icon } = ticketCategories[ticket.category];

  return (
    <Card onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}>
      <View style={styles.row}>
        <LabelIcon name={icon} size={20} color="primary" />
        <AppText variant="heading" style={styles.title}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(ticket.updatedAt)}
        </AppText>
      </View>
      <AppText color="textSecondary" numberOfLines={2}>
        {ticket.preview}
      </AppText>
      <View style={styles.row}>
        <TicketStatusTag ticket={ticket} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
});
